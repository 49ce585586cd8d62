import type {Alignment, Block, Marks, Picture, Span} from './nodes';
import type {Run} from './prose';

/** What an element passes down to everything inside it. */
export interface Inherited {
  marks: Marks;
  listDepth: number;
  headingLevel?: number;
  align?: Alignment;
}

/** Gathers loose text and images into blocks, collapsing spaces as HTML does. */
export class Flow {
  readonly blocks: Block[] = [];
  private spans: Span[] = [];
  private pictures: Picture[] = [];
  private readonly nextKey: () => string;
  private readonly anchors: string[];

  /** A body's flows share `anchors`: those that wait for the next paragraph. */
  constructor(nextKey: () => string, anchors: string[]) {
    this.nextKey = nextKey;
    this.anchors = anchors;
  }

  addText({content, marks}: Run, {headingLevel, align}: Inherited) {
    const previous = this.spans.at(-1);
    const followsGap = !previous || /[ \n]/.test(previous.content.slice(-1));
    const text = followsGap ? content.replace(/^ /, '') : content;
    if (!text) {
      return;
    }
    if (!previous) {
      this.pictures = [];
      this.blocks.push({
        type: 'paragraph',
        key: this.nextKey(),
        children: this.spans,
        headingLevel,
        align,
        anchors: this.anchors.length > 0 ? this.anchors.splice(0) : undefined,
      });
    }
    const key = this.nextKey();
    this.spans.push({type: 'span', key, children: [], content: text, marks});
  }

  addAnchor(anchor: string) {
    const open = this.spans.length > 0 ? this.blocks.at(-1) : undefined;
    if (open?.type === 'paragraph') {
      (open.anchors ??= []).push(anchor);
    } else {
      this.anchors.push(anchor);
    }
  }

  addLineBreak(inherited: Inherited) {
    const previous = this.spans.at(-1);
    if (!previous) {
      this.endParagraph();
    } else if (previous.marks === inherited.marks) {
      previous.content += '\n';
    } else {
      this.addText({content: '\n', marks: inherited.marks}, inherited);
    }
  }

  addPicture(picture: Picture, {align}: Inherited) {
    if (this.pictures.length === 0) {
      this.endParagraph();
      const key = this.nextKey();
      this.blocks.push({type: 'gallery', key, children: this.pictures, align});
    }
    this.pictures.push(picture);
  }

  addBlock(block: Block) {
    this.endParagraph();
    this.blocks.push(block);
  }

  endParagraph() {
    const last = this.spans.at(-1);
    if (last) {
      last.content = last.content.trimEnd();
    }
    this.spans = [];
    this.pictures = [];
  }
}
