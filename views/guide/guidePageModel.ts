import type {IconGlyph} from '../../components/Icon';
import type {Message} from '../../i18n/createMessages';

/** `Text` is an ICU string, in which `<b>` marks the name of a control. */
interface SectionContent<Text> {
  heading: Text;
  /** Numbered, and shown before the paragraphs. */
  steps?: Text[];
  paragraphs?: Text[];
}

interface PageContent<Text> {
  icon: IconGlyph;
  title: Text;
  summary: Text;
  sections: SectionContent<Text>[];
}

export type GuideSectionContent = SectionContent<Message>;
export type GuidePageContent = PageContent<Message>;

/** Turns each text of a page into a message whose id is its path in the page. */
export const createGuidePage = (
  pageId: string,
  {icon, title, summary, sections}: PageContent<string>,
): GuidePageContent => {
  const createMessage = (path: string, defaultMessage: string): Message => ({
    id: `guide.${pageId}.${path}`,
    defaultMessage,
  });
  return {
    icon,
    title: createMessage('title', title),
    summary: createMessage('summary', summary),
    sections: sections.map(({heading, steps, paragraphs}, sectionIndex) => ({
      heading: createMessage(`${sectionIndex}.heading`, heading),
      steps: steps?.map((text, index) =>
        createMessage(`${sectionIndex}.steps.${index}`, text),
      ),
      paragraphs: paragraphs?.map((text, index) =>
        createMessage(`${sectionIndex}.paragraphs.${index}`, text),
      ),
    })),
  };
};
