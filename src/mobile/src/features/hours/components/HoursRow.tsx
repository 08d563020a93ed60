import { isComplete, shownPercent } from '@musarok/domain/hours/progress'
import type { WorkerHours } from '@musarok/domain/hours/routes'
import type { ReactNode } from 'react'
import { AppText } from '../../../components/AppText'
import { Badge } from '../../../components/Badge'
import { Column, Row } from '../../../components/layout'
import { ListRow } from '../../../components/ListRow'
import { ProgressBar } from '../../../components/ProgressBar'
import { tones } from '../../../components/theme'
import { useJobLine } from '../../workers/facts'
import { useProgressTexts } from '../useProgressTexts'

interface Props {
  worker: WorkerHours
  countsMeetingTime: boolean
  onPress(): void
}

export function HoursRow({ worker, countsMeetingTime, onPress }: Props): ReactNode {
  const { ratio, percent, needs, meetings } = useProgressTexts({ ...worker, countsMeetingTime })
  const isDone = isComplete(worker)
  return (
    <ListRow
      title={worker.name}
      subtitle={useJobLine(worker)}
      value={
        <Row>
          <AppText variant="strong" tabular>
            {ratio}
          </AppText>
          <Badge tone={isDone ? 'accent' : 'neutral'} label={percent} />
        </Row>
      }
      onPress={onPress}
    >
      <Column gap="xs">
        <ProgressBar label={worker.name} fraction={shownPercent(worker) / 100} />
        <Row spread gap="xs">
          <AppText variant="caption" color={tones[isDone ? 'accent' : 'warning'].ink}>
            {needs}
          </AppText>
          {meetings && <AppText variant="caption">{meetings}</AppText>}
        </Row>
      </Column>
    </ListRow>
  )
}
