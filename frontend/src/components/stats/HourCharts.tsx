import type { ReactNode } from 'react';
import { Path, Rect } from 'react-native-svg';
import { useColors } from '../../theme';
import { clampValue } from './chart-layout';
import { ChartCanvas } from './ChartCanvas';

const GAP = 4;
const CORNER_RADIUS = 5;
const BAR_CHART_HEIGHT = 68;
const MIN_BAR_HEIGHT = 2;
const MIN_CELL_OPACITY = 0.14;
export const HEATMAP_ROW_HEIGHT = 21;

export interface HeatmapCell {
  rowIndex: number;
  hourIndex: number;
}

function findCellIndex(offset: number, cellSize: number, cellCount: number): number {
  return clampValue(Math.floor(offset / cellSize), 0, cellCount - 1);
}

/** A bar that stands on the bottom edge, with rounded top corners. */
function createBarPath(x: number, width: number, height: number): string {
  const radius = Math.min(CORNER_RADIUS, width / 2, height);
  const top = `q0 ${-radius} ${radius} ${-radius}h${width - 2 * radius}q${radius} 0 ${radius} ${radius}`;
  return `M${x} ${BAR_CHART_HEIGHT}v${radius - height}${top}V${BAR_CHART_HEIGHT}z`;
}

interface HourBarsProps {
  width: number;
  counts: readonly number[];
  selectedIndex: number;
  summary: string;
  onSelect: (hourIndex: number) => void;
}

export function HourBars({ width, counts, selectedIndex, summary, onSelect }: HourBarsProps): ReactNode {
  const colors = useColors();
  const columnWidth = width / counts.length;
  const maxCount = Math.max(1, ...counts);
  return (
    <ChartCanvas
      width={width}
      height={BAR_CHART_HEIGHT}
      summary={summary}
      onTouch={(x) => onSelect(findCellIndex(x, columnWidth, counts.length))}
    >
      {counts.map((count, index) => (
        <Path
          key={index}
          d={createBarPath(
            index * columnWidth + GAP / 2,
            columnWidth - GAP,
            Math.max(MIN_BAR_HEIGHT, (count / maxCount) * BAR_CHART_HEIGHT),
          )}
          fill={colors.accent}
          fillOpacity={index === selectedIndex ? 1 : 0.45}
        />
      ))}
    </ChartCanvas>
  );
}

interface HeatmapProps {
  width: number;
  rows: readonly (readonly number[])[];
  selectedCell: HeatmapCell | null;
  summary: string;
  onSelect: (cell: HeatmapCell) => void;
}

export function Heatmap({ width, rows, selectedCell, summary, onSelect }: HeatmapProps): ReactNode {
  const colors = useColors();
  const hourCount = rows[0]?.length ?? 1;
  const columnWidth = width / hourCount;
  const maxCount = Math.max(1, ...rows.flat());
  const isSelected = (rowIndex: number, hourIndex: number): boolean =>
    selectedCell?.rowIndex === rowIndex && selectedCell.hourIndex === hourIndex;

  function selectCell(x: number, y: number): void {
    const rowIndex = findCellIndex(y, HEATMAP_ROW_HEIGHT, rows.length);
    const hourIndex = findCellIndex(x, columnWidth, hourCount);
    // A drag reports every frame, and only a new cell needs a render.
    if (!isSelected(rowIndex, hourIndex)) onSelect({ rowIndex, hourIndex });
  }

  return (
    <ChartCanvas width={width} height={rows.length * HEATMAP_ROW_HEIGHT} summary={summary} onTouch={selectCell}>
      {rows.flatMap((counts, rowIndex) =>
        counts.map((count, hourIndex) => (
          <Rect
            key={`${rowIndex}-${hourIndex}`}
            transform={`translate(${hourIndex * columnWidth + GAP / 2} ${rowIndex * HEATMAP_ROW_HEIGHT + GAP / 2})`}
            width={columnWidth - GAP}
            height={HEATMAP_ROW_HEIGHT - GAP}
            rx={CORNER_RADIUS}
            fill={count === 0 ? colors.surfaceMuted : colors.accent}
            // Squaring spreads the upper range, where the cells of a busy shop lie.
            fillOpacity={count === 0 ? 1 : MIN_CELL_OPACITY + (1 - MIN_CELL_OPACITY) * (count / maxCount) ** 2}
            stroke={colors.textPrimary}
            strokeWidth={isSelected(rowIndex, hourIndex) ? 2 : 0}
          />
        )),
      )}
    </ChartCanvas>
  );
}
