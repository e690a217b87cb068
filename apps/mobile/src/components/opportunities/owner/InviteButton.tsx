import type { InvitationOption, PlayerSummary } from '@lucarne/contracts';
import Check from 'lucide-react-native/icons/check';
import MailPlus from 'lucide-react-native/icons/mail-plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { QueryView } from '@/components/query/QueryView';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Notice } from '@/components/ui/Notice';
import { Spinner } from '@/components/ui/Spinner';
import { StatusLabel } from '@/components/ui/StatusLabel';
import { Text } from '@/components/ui/Text';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useFormatters } from '@/hooks/useFormatters';
import {
  useInvitePlayerMutation,
  useListInvitationOptionsQuery,
} from '@/services/opportunities/invitationsApi';

import { useCreateOpportunityAction } from './useCreateOpportunityAction';

function InvitationRow({ option, profileId }: { option: InvitationOption; profileId: string }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const getErrorMessage = useErrorMessage();
  const [invitePlayer, { error, isLoading }] = useInvitePlayerMutation();
  const { opportunityId, title, eventDate, state } = option;

  return (
    <View className="gap-2 border-t border-border pt-3">
      <View className="min-h-12 flex-row items-center gap-3">
        <View aria-live="polite" className="flex-1 gap-0.5">
          <Text variant="strong">{title}</Text>
          <Text variant="caption" color="foreground-secondary">
            {formatDate(eventDate, 'long')}
          </Text>
          {state !== 'available' && (
            <StatusLabel
              {...(state === 'invited' && { tone: 'success', icon: Check })}
              label={t(`opportunities.invite.states.${state}`)}
            />
          )}
        </View>
        {state === 'available' && (
          <Button
            variant="secondary"
            label={t('opportunities.invite.send')}
            aria-label={t('opportunities.invite.sendLabel', { title })}
            busy={isLoading}
            onPress={() => invitePlayer({ opportunityId, playerProfileId: profileId })}
          />
        )}
      </View>
      {state === 'available' && error && <Notice tone="error" message={getErrorMessage(error)} />}
    </View>
  );
}

function InvitationOptions({ profileId, onClose }: { profileId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const createAction = useCreateOpportunityAction();
  const query = useListInvitationOptionsQuery(profileId);

  function openEditor(): void {
    onClose();
    createAction.onPress();
  }

  return (
    <QueryView
      query={query}
      skeleton={<Spinner />}
      unavailableState={<Notice tone="warning" message={getErrorMessage(query.error)} />}
    >
      {({ items }) =>
        items.length === 0 ? (
          <Notice
            message={t('opportunities.invite.empty')}
            action={{ ...createAction, onPress: openEditor }}
          />
        ) : (
          <View className="gap-3">
            <Text color="foreground-secondary">{t('opportunities.invite.hint')}</Text>
            {items.map((option) => (
              <InvitationRow key={option.opportunityId} option={option} profileId={profileId} />
            ))}
          </View>
        )
      }
    </QueryView>
  );
}

/** Lets a club ask a player to apply to one of its open opportunities. */
export function InviteButton({ player }: { player: PlayerSummary }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = () => setIsOpen(false);

  return (
    <>
      <Button
        variant="secondary"
        icon={MailPlus}
        label={t('opportunities.invite.action')}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        visible={isOpen}
        title={t('opportunities.invite.title', { name: player.displayName })}
        onClose={closeDialog}
      >
        <InvitationOptions profileId={player.id} onClose={closeDialog} />
      </Dialog>
    </>
  );
}
