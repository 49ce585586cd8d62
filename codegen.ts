import type {CodegenConfig} from '@graphql-codegen/cli';

const config: CodegenConfig = {
  schema: 'node_modules/@octokit/graphql-schema/schema.json',
  documents: ['src/**/*.graphql', 'server/**/*.graphql'],
  ignoreNoDocuments: true,
  generates: {
    './': {
      preset: 'near-operation-file',
      presetConfig: {folder: 'generated', extension: '.ts'},
      plugins: ['typescript-operations', 'typed-document-node'],
      config: {
        documentMode: 'string',
        useTypeImports: true,
        mergeFragmentTypes: true,
        disableDescriptions: true,
        defaultScalarType: 'string',
      },
    },
  },
};

export default config;
