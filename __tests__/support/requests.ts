export const SET_VALUE = 'updateProjectV2ItemFieldValue';

export const REFUSAL = {type: 'FORBIDDEN', message: 'Not today.'};

export const isWrite = ({kind}) => kind === 'mutation';

export const inputsSent = github =>
  github.requestsFor(isWrite).map(({variables}) => variables.input);
