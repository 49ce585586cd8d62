import {readFileSync} from 'node:fs';
import {getTableName, isTable} from 'drizzle-orm';
import {DomUtils, parseDocument} from 'htmlparser2';
import * as schema from '../../server/db/schema';

/** Apple's names for what each table holds. A new table also belongs in the privacy policy. */
const DATA_TYPES = {
  entitlements: ['UserID', 'PurchaseHistory'],
  authorizations: ['UserID'],
  links: ['UserID', 'OtherDataTypes'],
  watches: ['OtherUserContent'],
  rules: ['OtherUserContent'],
  items: ['OtherUserContent'],
  moves: ['OtherUserContent'],
};

test('the privacy manifest declares what the service stores, and no more', () => {
  const manifest = parseDocument(
    readFileSync('ios/Laneway/PrivacyInfo.xcprivacy', 'utf8'),
    {xmlMode: true},
  );
  const declared = DomUtils.getElementsByTagName('key', manifest)
    .filter(key => DomUtils.textContent(key) === 'NSPrivacyCollectedDataType')
    .map(key => DomUtils.textContent(DomUtils.nextElementSibling(key)));
  const stored = Object.values(schema)
    .filter(isTable)
    .map(getTableName)
    .flatMap(table => DATA_TYPES[table] ?? ` for the table ${table}`)
    .map(type => `NSPrivacyCollectedDataType${type}`);
  expect(new Set(declared)).toEqual(new Set(stored));
});
