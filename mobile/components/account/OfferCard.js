import {useTranslation} from 'react-i18next';

import {Button} from '../Button';
import {PromptCard} from '../PromptCard';

/** A PromptCard that submits `{isAccepted}` to `save`. */
export function OfferCard({save, ...props}) {
  const {t} = useTranslation('account');
  const buttonProps = {isCompact: true, requiresNetwork: true, isDisabled: save.isPending};
  return (
    <PromptCard {...props}>
      <Button
        label={t('invitation.accept')}
        onPress={() => save.submit({isAccepted: true})}
        {...buttonProps}
      />
      <Button
        label={t('invitation.decline')}
        variant="tinted"
        tone="secondaryText"
        onPress={() => save.submit({isAccepted: false})}
        {...buttonProps}
      />
    </PromptCard>
  );
}
