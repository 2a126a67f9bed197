import type { Schemas } from '../api/api-types';
import type { ListSource, QuickOrderStores } from './quick-order-stores';
import { createReviewRow, type ReviewRow } from './review-row';

export function openReview(
  { reviewStore }: QuickOrderStores,
  source: ListSource,
  rows: Schemas['QuickOrderRow'][],
): void {
  reviewStore.setState({
    source,
    rows: rows.map(createReviewRow),
    initialRowNumbers: rows.map((row) => row.rowNumber),
    hasEdits: false,
  });
}

export function closeReview({ reviewStore }: QuickOrderStores): void {
  reviewStore.setState(reviewStore.getInitialState());
}

export function updateRow(
  { reviewStore }: QuickOrderStores,
  rowId: number,
  changes: Partial<ReviewRow>,
): void {
  reviewStore.setState(({ rows }) => ({
    rows: rows.map((row) => (row.id === rowId ? { ...row, ...changes } : row)),
    hasEdits: true,
  }));
}

export function openCorrection(stores: QuickOrderStores, { id, identifier, quantityText }: ReviewRow): void {
  updateRow(stores, id, { correction: { identifier, quantityText } });
}

/** Keeps only the lines of `rows` in the draft, so that checking it again adds nothing twice. */
function setRows({ reviewStore, draftStore }: QuickOrderStores, rows: ReviewRow[]): void {
  reviewStore.setState({ rows });
  const { source, initialRowNumbers } = reviewStore.getState();
  if (source?.type !== 'text') return;

  const removedRowNumbers = new Set(initialRowNumbers);
  for (const row of rows) removedRowNumbers.delete(row.rowNumber);
  const lines = source.text.split(/\r\n|\r|\n/).filter((_line, index) => !removedRowNumbers.has(index + 1));
  draftStore.setState({ text: rows.length > 0 ? lines.join('\n') : '' });
}

/** Returns the function that undoes the removal, unless the user has moved on to another list. */
export function removeRows(stores: QuickOrderStores, rowIds: number[]): () => void {
  const { reviewStore, draftStore } = stores;
  const { rows, source } = reviewStore.getState();
  const removedIds = new Set(rowIds);
  const removedRows = rows.filter((row) => removedIds.has(row.id));
  const remainingRows = rows.filter((row) => !removedIds.has(row.id));
  setRows(stores, remainingRows);
  const draft = draftStore.getState();

  return () => {
    const review = reviewStore.getState();
    if (review.source !== source || draftStore.getState() !== draft) return;
    const restoredRows = [...review.rows, ...removedRows].sort((left, right) => left.id - right.id);
    setRows(stores, restoredRows);
  };
}
