export interface Sharing {
  share(link: {title: string; url: string}): Promise<void>;
}
