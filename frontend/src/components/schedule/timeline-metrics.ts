import { ROW_MINUTES, type CardLayout, type DayLayout, type MinuteRange } from './day-layout';

const ROW_HEIGHT = 22;
const MIN_COLUMN_WIDTH = 104;
const GUTTER_WIDTH = 50;
const WIDE_GUTTER_WIDTH = 64;
/** The part of the next column that shows when the columns scroll sideways. */
const NEXT_COLUMN_WIDTH = 14;
/** The rows grow with the text up to this factor. */
export const MAX_TEXT_SCALE = 1.5;

/** Sizes in points. `x` runs in reading direction from the first column, and `y` down from the first row. */
export interface TimelineMetrics {
  range: MinuteRange;
  rowHeight: number;
  gutterWidth: number;
  columnWidth: number;
  columnCount: number;
  /** The width in which the columns show. */
  visibleWidth: number;
  maxScrollX: number;
  /** 1 when `x` grows to the right, and -1 when it grows to the left. */
  directionSign: number;
}

export interface Point {
  x: number;
  y: number;
}

/** A column, and a number of rows below the point at which a drag began. */
export interface DragOffset {
  columnIndex: number;
  rowOffset: number;
}

export interface Slot {
  columnIndex: number;
  minute: number;
}

interface Display {
  width: number;
  fontScale: number;
  isRtl: boolean;
  hasWideLabels: boolean;
}

export function createMetrics(range: MinuteRange, columnCount: number, display: Display): TimelineMetrics {
  const scale = Math.min(Math.max(display.fontScale, 1), MAX_TEXT_SCALE);
  const gutterWidth = Math.round((display.hasWideLabels ? WIDE_GUTTER_WIDTH : GUTTER_WIDTH) * scale);
  const visibleWidth = display.width - gutterWidth;
  const fittingCount = Math.max(Math.floor(visibleWidth / (MIN_COLUMN_WIDTH * scale)), 1);
  const isScrollable = columnCount > fittingCount;
  const columnWidth = isScrollable ? (visibleWidth - NEXT_COLUMN_WIDTH) / fittingCount : visibleWidth / columnCount;
  return {
    range,
    rowHeight: Math.round(ROW_HEIGHT * scale),
    gutterWidth,
    columnWidth,
    columnCount,
    visibleWidth,
    maxScrollX: isScrollable ? columnWidth * columnCount - visibleWidth : 0,
    directionSign: display.isRtl ? -1 : 1,
  };
}

export function toY({ range, rowHeight }: TimelineMetrics, minute: number): number {
  return ((minute - range.start) / ROW_MINUTES) * rowHeight;
}

/** The vertical extent of `minutes`, cut to the rows that the timeline has. */
export function getVerticalFrame(metrics: TimelineMetrics, minutes: MinuteRange): { top: number; height: number } {
  const top = toY(metrics, Math.max(minutes.start, metrics.range.start));
  return { top, height: Math.max(toY(metrics, Math.min(minutes.end, metrics.range.end)) - top, 0) };
}

/** The row and column that contain `point`, or null outside the grid. */
export function findSlot(
  { range, rowHeight, columnWidth, columnCount }: TimelineMetrics,
  { x, y }: Point,
): Slot | null {
  const columnIndex = Math.floor(x / columnWidth);
  const minute = range.start + Math.floor(y / rowHeight) * ROW_MINUTES;
  const isInside = columnIndex >= 0 && columnIndex < columnCount && minute >= range.start && minute < range.end;
  return isInside ? { columnIndex, minute } : null;
}

export function findCard(layout: DayLayout, metrics: TimelineMetrics, { x, y }: Point): CardLayout | undefined {
  const columnIndex = Math.floor(x / metrics.columnWidth);
  const columnFraction = x / metrics.columnWidth - columnIndex;
  return layout.columns[columnIndex]?.cards.find(
    (card) =>
      toY(metrics, card.start) <= y &&
      y < toY(metrics, card.end) &&
      Math.floor(columnFraction * card.laneCount) === card.laneIndex,
  );
}

/** Where `card` lands. A change of column alone keeps its start, also one between two rows. */
export function getDropSlot({ range }: TimelineMetrics, card: MinuteRange, offset: DragOffset): Slot {
  const { columnIndex, rowOffset } = offset;
  if (rowOffset === 0) return { columnIndex, minute: card.start };
  const minute = (Math.round(card.start / ROW_MINUTES) + rowOffset) * ROW_MINUTES;
  const lastMinute = Math.floor((range.end - (card.end - card.start)) / ROW_MINUTES) * ROW_MINUTES;
  return { columnIndex, minute: Math.min(Math.max(minute, range.start), lastMinute) };
}
