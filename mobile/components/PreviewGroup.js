import {Fragment} from 'react';
import {useTranslation} from 'react-i18next';

import {DetailGroup, DetailItem} from './DetailGroup';
import {QueryState} from './layout/QueryState';

const PREVIEW_ITEM_COUNT = 3;

/** A DetailGroup with the first items of a usePagedQuery result, and a link to the whole list. */
export function PreviewGroup({title, query, renderItem, emptyIcon, emptyMessage, onSeeAll}) {
  const {t} = useTranslation();
  const hasMoreItems = query.data?.length > PREVIEW_ITEM_COUNT;
  const action = hasMoreItems && {
    label: t('seeAll'),
    'aria-label': t('seeAllOf', {title}),
    onPress: onSeeAll,
  };
  return (
    <DetailGroup title={title} action={action}>
      <QueryState query={query}>
        {items =>
          items.length === 0 ? (
            <DetailItem icon={emptyIcon} tone="secondaryText" detail={emptyMessage} />
          ) : (
            items
              .slice(0, PREVIEW_ITEM_COUNT)
              .map(item => <Fragment key={item.id}>{renderItem(item)}</Fragment>)
          )
        }
      </QueryState>
    </DetailGroup>
  );
}
