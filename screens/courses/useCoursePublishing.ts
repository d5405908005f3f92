import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountData } from '../../context/AccountContext';
import type { TransferStatus } from '../../domain/meter/transfers';
import { selectPlanStatus } from '../../stores/plans';
import { type MeterTransfer, useMeterTransfer } from '../meter/transfer/useMeterTransfer';

export interface CoursePublishing {
  courseId: string;
  status: TransferStatus['kind'];
  transfer: MeterTransfer;
  /** True from a FULL reply until the next attempt or `dismissMeterFull`. */
  isMeterFull: boolean;
  /** Publishes the stored course, after taking `replacedCourseId` off the meter. */
  publishCourse: (replacedCourseId?: string) => Promise<void>;
  /** Takes the course off the meter and keeps it as a draft. */
  unpublishCourse: () => Promise<void>;
  dismissMeterFull: () => void;
}

export function useCoursePublishing(courseId: string): CoursePublishing {
  const { t } = useTranslation();
  const transfer = useMeterTransfer();
  const status = useAccountData((data) => selectPlanStatus(data, 'courses', courseId));
  const [isMeterFull, setIsMeterFull] = useState(false);

  function publishCourse(replacedCourseId?: string): Promise<void> {
    setIsMeterFull(false);
    return transfer.startTransfer({
      async sendRecord(transfers) {
        if (replacedCourseId !== undefined) {
          const outcome = await transfers.removeCourse(replacedCourseId);
          if (outcome !== 'sent') return outcome;
        }
        return transfers.publishCourse(courseId);
      },
      successTitle: t('courses.toasts.published'),
      onFull: () => setIsMeterFull(true),
    });
  }

  function unpublishCourse(): Promise<void> {
    return transfer.startTransfer({
      sendRecord: (transfers) => transfers.removeCourse(courseId),
      successTitle: t('courses.toasts.unpublished'),
    });
  }

  return {
    courseId,
    status,
    transfer,
    isMeterFull,
    publishCourse,
    unpublishCourse,
    dismissMeterFull: () => setIsMeterFull(false),
  };
}
