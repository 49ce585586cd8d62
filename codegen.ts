import type {CodegenConfig} from '@graphql-codegen/cli';

/** `operationModule` is the path to transport/operation.ts from a generated file. */
const generate = (documents: string, operationModule: string) => ({
  documents,
  preset: 'near-operation-file' as const,
  presetConfig: {folder: 'generated', extension: '.ts'},
  plugins: ['typescript-operations', 'typed-document-node'],
  config: {
    // Operations import their fragments. Other modes repeat them in every one.
    documentMode: 'graphQLTag',
    gqlImport: `${operationModule}#gql`,
    documentNodeImport: `${operationModule}#Operation`,
    useTypeImports: true,
    mergeFragmentTypes: true,
    disableDescriptions: true,
    defaultScalarType: 'string',
  },
});

const config: CodegenConfig = {
  schema: 'node_modules/@octokit/graphql-schema/schema.json',
  generates: {
    'src/': generate('src/api/github/*/*.graphql', '../../transport/operation'),
    'server/': generate(
      'server/github/*.graphql',
      '../../../src/api/github/transport/operation',
    ),
  },
};

export default config;
