import {formatDate} from '@otterlane/domain/dateFormats';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {AppText} from '../AppText';
import {DetailGroup, DetailItem} from '../DetailGroup';
import {Column} from '../layout/Flex';
import {MeterBar} from '../MeterBar';

function hasPackageExpired({expiresOn}, today) {
  return expiresOn !== null && expiresOn < today;
}

function PackageItem({creditPackage, today, onPress}) {
  const {t} = useTranslation('students');
  const {lessonsBought, lessonsUsed, purchasedOn, expiresOn} = creditPackage;
  const hasExpired = hasPackageExpired(creditPackage, today);
  const counts = {lessonsBought, lessonsUsed, lessonsLeft: lessonsBought - lessonsUsed};
  const title = t(hasExpired ? 'package.unused' : 'package.left', counts);
  const usage = t('package.usage', {...counts, date: formatDate(purchasedOn)});
  const expiryKey = hasExpired ? 'package.expired' : 'package.expires';
  return (
    <DetailItem title={title} onPress={onPress}>
      <Column gap={6}>
        <AppText variant="detail" tone="secondaryText">
          {expiresOn ? t(expiryKey, {date: formatDate(expiresOn)}) : t('package.noExpiry')}
        </AppText>
        <MeterBar
          label={title}
          value={counts.lessonsLeft}
          maximum={lessonsBought}
          tone={hasExpired ? 'secondaryText' : 'primary'}
        />
        <AppText variant="caption" tone="secondaryText">
          {usage}
        </AppText>
      </Column>
    </DetailItem>
  );
}

/** Lists the packages that have lessons left, and the others on request. */
export function PackageGroup({packages, today, onSelect}) {
  const {t} = useTranslation('students');
  const [isExpanded, setIsExpanded] = useState(false);
  const isCurrent = item =>
    item.lessonsUsed < item.lessonsBought && !hasPackageExpired(item, today);
  const currentPackages = packages.filter(isCurrent);
  const pastPackages = packages.filter(item => !isCurrent(item)).reverse();
  return (
    <DetailGroup title={t('package.title')}>
      {currentPackages.length === 0 && (
        <DetailItem icon="ticket-outline" tone="secondaryText" detail={t('package.none')} />
      )}
      {[...currentPackages, ...(isExpanded ? pastPackages : [])].map(creditPackage => (
        <PackageItem
          key={creditPackage.id}
          creditPackage={creditPackage}
          today={today}
          onPress={onSelect && (() => onSelect(creditPackage))}
        />
      ))}
      {!isExpanded && pastPackages.length > 0 && (
        <DetailItem
          icon="history"
          title={t('package.showPast', {count: pastPackages.length})}
          trailing={null}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </DetailGroup>
  );
}
