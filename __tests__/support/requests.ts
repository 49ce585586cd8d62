export const SET_VALUE = 'updateProjectV2ItemFieldValue';

export const REFUSAL = {type: 'FORBIDDEN', message: 'Not today.'};

export const inputsSent = github =>
  github
    .requestsFor(({kind}) => kind === 'mutation')
    .map(({variables}) => variables.input);
