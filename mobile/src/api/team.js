import {defineQuery} from './defineQuery';

export function getCoachesQuery(businessId) {
  return defineQuery(`/businesses/${businessId}/coaches`);
}
