import type {LensListError} from '../../domain/lensList';
import type {LensValues} from '../../domain/library';

interface CardPosition {
  isFirst: boolean;
  isLast: boolean;
}

export type PreviewItem =
  | {
      type: 'heading';
      messageKey: 'badRows' | 'newLenses' | 'knownLenses';
      count: number;
    }
  | ({type: 'error'; error: LensListError} & CardPosition)
  | ({type: 'lens'; lens: LensValues} & CardPosition);

interface ImportPreview {
  newLenses: LensValues[];
  /** Parsed lenses that the library has already. */
  knownCount: number;
  rowErrors: LensListError[];
}

const getPosition = (index: number, rows: unknown[]): CardPosition => ({
  isFirst: index === 0,
  isLast: index === rows.length - 1,
});

/** Bad rows come first, so they are seen before the import. */
export const buildPreviewItems = ({
  newLenses,
  knownCount,
  rowErrors,
}: ImportPreview): PreviewItem[] => {
  const items: PreviewItem[] = [
    {type: 'heading', messageKey: 'badRows', count: rowErrors.length},
    ...rowErrors.map((error, index) => ({
      type: 'error' as const,
      error,
      ...getPosition(index, rowErrors),
    })),
    {type: 'heading', messageKey: 'knownLenses', count: knownCount},
    {type: 'heading', messageKey: 'newLenses', count: newLenses.length},
    ...newLenses.map((lens, index) => ({
      type: 'lens' as const,
      lens,
      ...getPosition(index, newLenses),
    })),
  ];
  return items.filter(item => item.type !== 'heading' || item.count > 0);
};
