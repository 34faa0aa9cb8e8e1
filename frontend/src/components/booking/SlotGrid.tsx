import { toMinuteOfDay } from '@chairday/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useFormatter } from '../../hooks/use-formatter';
import { useShop } from '../../hooks/use-shop';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme';
import { Chip, Column, Row, Skeleton, SkeletonBlock, Text } from '../ui';

const DAY_PARTS = [
  { name: 'morning', startHour: 0, endHour: 12 },
  { name: 'afternoon', startHour: 12, endHour: 18 },
  { name: 'evening', startHour: 18, endHour: 24 },
] as const;

/** The width that a tile needs for "10:45 AM" at the default text size, with its share of the screen's padding. */
const MIN_COLUMN_WIDTH = 88;

interface SlotGridProps {
  starts: number[];
  selectedStart: number | undefined;
  onSelect: (start: number) => void;
}

function TileGrid({ tiles }: { tiles: ReactNode[] }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.min(Math.max(Math.floor(width / (MIN_COLUMN_WIDTH * fontScale)), 2), 4);
  return Array.from({ length: Math.ceil(tiles.length / columnCount) }, (_row, rowIndex) => (
    <Row key={rowIndex}>
      {Array.from({ length: columnCount }, (_column, columnIndex) => (
        <Column key={columnIndex} isFlexible>
          {tiles[rowIndex * columnCount + columnIndex]}
        </Column>
      ))}
    </Row>
  ));
}

export function SlotGrid({ starts, selectedStart, onSelect }: SlotGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { timezone } = useShop();
  const getHour = (start: number): number => toMinuteOfDay(start, timezone) / 60;

  return DAY_PARTS.map(({ name, startHour, endHour }) => {
    const tiles = starts
      .filter((start) => startHour <= getHour(start) && getHour(start) < endHour)
      .map((start) => (
        <Chip
          key={start}
          shape="tile"
          label={formatTime(start)}
          isSelected={start === selectedStart}
          onPress={() => onSelect(start)}
        />
      ));
    if (tiles.length === 0) return null;
    return (
      <Column key={name} gap="sm">
        <Text variant="secondary" color="textSecondary">
          {t(`booking.when.${name}`)}
        </Text>
        <TileGrid tiles={tiles} />
      </Column>
    );
  });
}

export function SlotGridSkeleton(): ReactNode {
  const tiles = Array.from({ length: 12 }, (_, index) => (
    <SkeletonBlock key={index} height={MIN_TOUCH_SIZE} radius={RADIUS.input} />
  ));
  return (
    <Skeleton>
      <SkeletonBlock width="20%" />
      <TileGrid tiles={tiles} />
    </Skeleton>
  );
}
