import {z} from 'zod';

export const selectionPreviewSchema = z.object({
  sessionCount: z.int(),
  studentCount: z.int(),
  familyCount: z.int(),
  // Students without an invited parent.
  unnotifiedStudentCount: z.int(),
  // Packages that `extensionDays` would extend.
  packageCount: z.int(),
  skippedMarkedCount: z.int(),
  selectedMarkedCount: z.int(),
});

export const closurePreviewSchema = selectionPreviewSchema.extend({replacementCount: z.int()});

const detailFields = {
  extendedPackageCount: z.int(),
  extensionDays: z.int().nullable(),
  restorableCount: z.int(),
  // True when an unmarked session in the same period is not cancelled.
  isPartial: z.boolean(),
};

export const bulkCancellationSchema = z.object({
  id: z.string(),
  reason: z.string(),
  startsAt: z.string(),
  endsAt: z.string(),
  location: z.string().nullable(),
  coachName: z.string().nullable(),
  sessionCount: z.int(),
  createdAt: z.string(),
  undoneAt: z.string().nullable(),
});

export const bulkCancellationDetailSchema = bulkCancellationSchema.extend(detailFields);

export const closureSchema = z.object({
  id: z.string(),
  name: z.string(),
  startDate: z.string(),
  endDate: z.string(),
  location: z.string().nullable(),
});

export const closureDetailSchema = closureSchema.extend(detailFields);

export const restorationSchema = z.object({restoredCount: z.int(), keptExtensionCount: z.int()});
