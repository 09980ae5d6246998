import type { ImportPreview } from '@home-energy/core/api/imports';
import { useTranslation } from 'react-i18next';
import { Banner, Column, useFormat } from '../../ui/index.ts';
import type { DraftActions } from './use-import-draft.ts';

const PHASE_COUNT = 3;
const HOURS_PER_DAY = 24;

/** Returns a function that words a number of hours, in days from two days up. */
function useHourCountFormat() {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (hourCount: number) => {
    if (hourCount < 2 * HOURS_PER_DAY) return t('imports.preview.hours', { count: hourCount });
    const count = Math.round(hourCount / HOURS_PER_DAY);
    return t('imports.preview.days', { number: formatNumber(count) });
  };
}

function GapsNotice({ preview }: { preview: ImportPreview }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const formatHourCount = useHourCountFormat();
  if (preview.gapCount === 0)
    return <Banner tone="success" message={t('imports.preview.noGaps')} />;

  const gapLines = preview.longestGaps.map(({ startsAt, hourCount }) =>
    t('imports.preview.gap', {
      duration: formatHourCount(hourCount),
      start: formatDateTime(startsAt, 'medium'),
    }),
  );
  return (
    <Banner
      title={t('imports.preview.gaps', {
        count: preview.gapCount,
        duration: formatHourCount(preview.missingHourCount),
      })}
      message={[...gapLines, t('imports.preview.gapsHint')].join('\n')}
    />
  );
}

function OverlapNotices({
  preview: { hubHourCount, importHourCount },
}: {
  preview: ImportPreview;
}) {
  const { t } = useTranslation();
  const formatHourCount = useHourCountFormat();
  if (hubHourCount + importHourCount === 0) {
    return <Banner tone="success" message={t('imports.preview.noOverlap')} />;
  }
  return (
    <>
      {hubHourCount > 0 && (
        <Banner
          message={t('imports.preview.hubOverlap', { duration: formatHourCount(hubHourCount) })}
        />
      )}
      {importHourCount > 0 && (
        <Banner
          message={t('imports.preview.importOverlap', {
            duration: formatHourCount(importHourCount),
          })}
        />
      )}
    </>
  );
}

interface PreviewNoticesProps {
  preview: ImportPreview;
  actions: DraftActions;
}

export function PreviewNotices({ preview, actions }: PreviewNoticesProps) {
  const { t } = useTranslation();
  const { formatList } = useFormat();
  const { assumedDateOrder, phases, totalsWh } = preview;
  const otherDateOrder = assumedDateOrder === 'day-first' ? 'month-first' : 'day-first';
  const lacksProduction = (totalsWh.exported ?? 0) > 0 && totalsWh.produced === undefined;

  return (
    <Column gap="sm">
      {phases.length > 0 && phases.length < PHASE_COUNT && (
        <Banner
          tone="warning"
          action={{ label: t('imports.preview.addPhase'), onPress: actions.addFile }}
          message={t('imports.preview.phases', {
            count: phases.length,
            phases: formatList(phases),
          })}
        />
      )}
      {assumedDateOrder && (
        <Banner
          message={t('imports.dateOrder.check')}
          action={{
            label: t('imports.dateOrder.swap'),
            onPress: () => actions.applyChoices({ dateOrder: otherDateOrder }),
          }}
        />
      )}
      <GapsNotice preview={preview} />
      <OverlapNotices preview={preview} />
      {preview.resolution !== 'hour' && <Banner message={t('imports.preview.noHours')} />}
      {lacksProduction && <Banner message={t('imports.preview.noProduction')} />}
    </Column>
  );
}
