import {safeAddress} from '../../address';

export interface GitHubHost {
  /** Pages and OAuth. */
  webUrl: string;
  graphqlUrl: string;
  restUrl: string;
}

const CLOUD = /^https:\/\/(?:www\.)?(github\.com|[a-z0-9-]+\.ghe\.com)$/;

/** GitHub's cloud has an `api.` host; Enterprise Server has `/api` paths. */
export function hostAt(githubUrl: string): GitHubHost {
  const webUrl = safeAddress(githubUrl);
  const cloud = CLOUD.exec(webUrl)?.[1];
  return cloud
    ? {
        webUrl: `https://${cloud}`,
        graphqlUrl: `https://api.${cloud}/graphql`,
        restUrl: `https://api.${cloud}`,
      }
    : {
        webUrl,
        graphqlUrl: `${webUrl}/api/graphql`,
        restUrl: `${webUrl}/api/v3`,
      };
}
