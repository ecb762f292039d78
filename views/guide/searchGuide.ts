import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import type {Message} from '../../i18n/createMessages';
import {intl} from '../../i18n/intl';
import type {GuidePageId} from '../../services/RouteParams';
import {GUIDE_PAGE_IDS, guidePages} from './guidePages';

export interface GuideMatch {
  pageId: GuidePageId;
  /** The first text of the page that holds the most query words. */
  excerpt: string;
}

const formatPlainText = (message: Message): string =>
  intl.formatMessage(message, {b: (chunks: string[]) => chunks.join('')});

const normalizeText = (text: string): string =>
  deburr(text).toLowerCase().replace(/’/g, "'");

const listBodyTexts = (pageId: GuidePageId): string[] => {
  const {summary, sections} = guidePages[pageId];
  return [
    summary,
    ...sections.flatMap(({heading, steps = [], paragraphs = []}) => [
      ...steps,
      ...paragraphs,
      heading,
    ]),
  ].map(formatPlainText);
};

/** The pages that hold every word of `query`; matches in a title come first. */
export const searchGuide = (query: string): GuideMatch[] => {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  const countWords = (text: string): number => {
    const normalizedText = normalizeText(text);
    return words.filter(word => normalizedText.includes(word)).length;
  };
  const pages = GUIDE_PAGE_IDS.map(pageId => ({
    pageId,
    title: formatPlainText(guidePages[pageId].title),
    texts: listBodyTexts(pageId),
  })).filter(
    ({title, texts}) =>
      countWords([title, ...texts].join(' ')) === words.length,
  );
  return sortBy(pages, ({title}) => -countWords(title)).map(
    ({pageId, texts}) => ({
      pageId,
      excerpt: sortBy(texts, text => -countWords(text))[0] ?? '',
    }),
  );
};
