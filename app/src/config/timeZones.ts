import moment from 'moment-timezone';

export const zoneName = (zone: string): string => zone.replaceAll('_', ' ');

/** For pickers: the zones named after a place, without the legacy aliases. */
export const ZONE_OPTIONS = moment.tz
  .names()
  .filter(
    zone =>
      zone === 'UTC' ||
      /^(Africa|America|Antarctica|Asia|Atlantic|Australia|Europe|Indian|Pacific)\//.test(zone),
  )
  .map(zone => ({ value: zone, label: zoneName(zone) }));
