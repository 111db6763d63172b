import {addDays, DEFAULT_TIMEZONE, getInstantRange} from '@otterlane/domain/dates';

export async function seedClosures({owner, path, today}) {
  await owner.post(`${path}/closures`, {
    name: 'Pool repairs',
    startDate: addDays(today, 21),
    endDate: addDays(today, 27),
    location: 'Toa Payoh Pool',
    extensionDays: 7,
  });
  await owner.post(`${path}/closures`, {
    name: 'Lifesaving course for coaches',
    startDate: addDays(today, 39),
    endDate: addDays(today, 40),
  });

  const eventDate = addDays(today, 11);
  await owner.post(`${path}/bulk-cancellations`, {
    ...getInstantRange(eventDate, eventDate, DEFAULT_TIMEZONE),
    location: 'Palm Grove Condo',
    reason: "Residents' pool party",
  });
}
