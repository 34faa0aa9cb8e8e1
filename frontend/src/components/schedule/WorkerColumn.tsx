import type { ReactNode } from 'react';
import { View } from 'react-native';
import { AppointmentCard } from './AppointmentCard';
import { BlockCard } from './BlockCard';
import type { ColumnLayout } from './day-layout';
import { memoByValue } from './memo-by-value';
import type { TimelineMetrics } from './timeline-metrics';

interface WorkerColumnProps {
  column: ColumnLayout;
  metrics: TimelineMetrics;
  liftedAppointmentId: string | undefined;
}

export const WorkerColumn = memoByValue(function WorkerColumn(props: WorkerColumnProps): ReactNode {
  const { column, metrics, liftedAppointmentId } = props;
  const workerName = column.worker.name;
  return (
    <View style={{ width: metrics.columnWidth }}>
      {column.blocks.map((layout) => (
        <BlockCard key={layout.block.id} layout={layout} workerName={workerName} metrics={metrics} />
      ))}
      {column.cards.map((card) => (
        <AppointmentCard
          key={card.appointment.id}
          card={card}
          workerName={workerName}
          metrics={metrics}
          isLifted={card.appointment.id === liftedAppointmentId}
        />
      ))}
    </View>
  );
});
