import {View} from 'react-native';
import type {IssueTemplate, TemplateFolder} from '../../domain/issueTemplate';
import {Card, Notice, Row, SectionLabel} from '../common';
import {useOpenInBrowser} from '../links';

export const BLANK_ISSUE = 'Blank issue';

interface TemplateListProps {
  folder: TemplateFolder;
  selected?: IssueTemplate;
  /** Without a template for a blank issue. */
  onPick(template?: IssueTemplate): void;
}

export function TemplateList({folder, selected, onPick}: TemplateListProps) {
  const {templates, allowsBlank, contactLinks, brokenFiles} = folder;
  const browse = useOpenInBrowser();
  const choices = allowsBlank ? [...templates, undefined] : templates;
  return (
    <View>
      {choices.length > 0 && (
        <Card>
          {choices.map(template => (
            <Row
              key={template?.filename ?? BLANK_ISSUE}
              icon={template ? 'file-text' : 'circle-dot'}
              label={template?.name ?? BLANK_ISSUE}
              aria-label={template?.name ?? BLANK_ISSUE}
              detail={template?.about}
              hint={template?.about}
              trailingIcon={
                template?.filename === selected?.filename
                  ? 'check'
                  : 'chevron-right'
              }
              onPress={() => onPick(template)}
            />
          ))}
        </Card>
      )}
      {brokenFiles.map(({filename, problem}) => (
        <Notice
          key={filename}
          tone="caution"
          title={`${filename} can’t be read`}
          detail={problem}
          className="mt-3"
        />
      ))}
      {contactLinks.length > 0 && (
        <>
          <SectionLabel>Other places to ask</SectionLabel>
          <Card>
            {contactLinks.map(({name, about, url}, index) => (
              <Row
                key={index}
                icon="message-square"
                label={name}
                aria-label={name}
                detail={about}
                hint={about}
                trailingIcon="external-link"
                onPress={() => browse(url)}
              />
            ))}
          </Card>
        </>
      )}
    </View>
  );
}
