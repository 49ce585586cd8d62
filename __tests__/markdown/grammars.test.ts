const LANGUAGES =
  'bash c cpp csharp css dart diff docker go graphql html java js json jsx kotlin objc php python ruby rust sql swift toml ts tsx yaml';

test.each(LANGUAGES.split(' '))('%s works as the first language used', name => {
  jest.isolateModules(() => {
    const {tokenizerFor} = require('../../src/domain/markdown/grammars');
    const tokens = tokenizerFor(name)('FROM a\n+ <b c="d">\nkey: "value"');
    expect(tokens).toContainEqual(
      expect.objectContaining({type: expect.any(String)}),
    );
  });
});
