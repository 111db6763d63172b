import {z} from 'zod';

/** A payload also holds the ids of the notice's subject. */
export const noticePayloadSchema = z.looseObject({
  title: z.string(),
  body: z.string(),
  businessId: z.string(),
  businessName: z.string(),
  audience: z.enum(['PARENT', 'STAFF']),
});

export function buildNoticePayload(business, {recipient, title, body, subject}) {
  const {id: businessId, name: businessName} = business;
  return {title, body, businessId, businessName, audience: recipient.audience, ...subject};
}
