import {useTranslation} from 'react-i18next';

import {DetailGroup, DetailItem} from '../../components/DetailGroup';
import {ScrollScreen} from '../../components/layout/ScrollScreen';
import {ListRow} from '../../components/ListRow';
import {Monogram} from '../../components/Monogram';
import {MORE_MENU} from '../../navigation/moreMenu';
import {useWorkspace} from '../../src/hooks/useWorkspace';

export function MoreScreen({navigation}) {
  const {t} = useTranslation('business');
  const {account, business, membership, hasPermission} = useWorkspace();
  const isAvailable = item =>
    hasPermission(item.permission) && (business.hasTeam || !item.needsTeam);
  const groups = Object.entries(MORE_MENU)
    .map(([name, items]) => ({name, items: items.filter(isAvailable)}))
    .filter(group => group.items.length > 0);
  return (
    <ScrollScreen>
      <ListRow
        leading={<Monogram name={account.user.name} />}
        title={account.user.name}
        detail={t(`more.${membership.role}`, {businessName: business.name})}
        onPress={() => navigation.navigate('Settings')}
      />
      {groups.map(({name, items}) => (
        <DetailGroup key={name} title={t(`more.${name}`)}>
          {items.map(({screenName, icon, textKey}) => (
            <DetailItem
              key={screenName}
              icon={icon}
              title={t(`${textKey}.title`)}
              detail={t(`${textKey}.detail`)}
              onPress={() => navigation.navigate(screenName)}
            />
          ))}
        </DetailGroup>
      ))}
    </ScrollScreen>
  );
}
