import type { Invitation, Member } from '@chairday/domain';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembersQuery, useSentInvitationsQuery } from '../../api/members';
import { InvitationRow } from '../../components/settings/InvitationRow';
import { InviteSheet } from '../../components/settings/InviteSheet';
import { MemberRow } from '../../components/settings/MemberRow';
import {
  Button,
  combineQueries,
  EmptyState,
  ListCard,
  ListSkeleton,
  openSheet,
  QueryContent,
  Screen,
  Section,
  Text,
} from '../../components/ui';
import { useMember } from '../../hooks/use-shop';
import type { ShopScreenProps } from '../../navigation/routes';

function MemberLists({ members, invitations }: { members: Member[]; invitations: Invitation[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ListCard>
        {members.map((member) => (
          <MemberRow key={member.id} member={member} />
        ))}
      </ListCard>
      <Text variant="secondary" color="textSecondary">
        {t('settings.members.explanation')}
      </Text>
      {invitations.length > 0 && (
        <Section title={t('settings.members.invitations')}>
          <ListCard>
            {invitations.map((invitation) => (
              <InvitationRow key={invitation.id} invitation={invitation} />
            ))}
          </ListCard>
        </Section>
      )}
      {members.length + invitations.length === 1 && (
        <EmptyState
          illustration="people"
          title={t('settings.members.empty')}
          message={t('settings.members.emptyMessage')}
        />
      )}
    </>
  );
}

function OwnerView(): ReactNode {
  const { t } = useTranslation();
  const query = combineQueries({ members: useMembersQuery(), invitations: useSentInvitationsQuery() });
  return (
    <Screen
      title={t('settings.members.title')}
      onRefresh={query.refetch}
      footer={
        <Button
          icon="person-add-outline"
          label={t('settings.members.invite')}
          requiresConnection
          onPress={() => openSheet(<InviteSheet />)}
        />
      }
    >
      <QueryContent query={query} skeleton={<ListSkeleton rowCount={3} />}>
        {(lists) => <MemberLists {...lists} />}
      </QueryContent>
    </Screen>
  );
}

/** Closes when the user is no longer the owner. */
export function MembersScreen({ navigation }: ShopScreenProps<'Members'>): ReactNode {
  const isOwner = useMember().role === 'owner';
  useEffect(() => {
    if (!isOwner) navigation.goBack();
  }, [isOwner, navigation]);
  return isOwner && <OwnerView />;
}
