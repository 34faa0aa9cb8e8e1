import {
  acceptInvitationOperation,
  declineInvitationOperation,
  inviteMemberOperation,
  leaveShopOperation,
  listInvitationsOperation,
  removeMemberOperation,
  revokeInvitationOperation,
  transferOwnershipOperation,
} from '@chairday/domain';
import { createShopCallable, createUserCallable } from '../platform/callable';
import { handleLeaveShop, handleRemoveMember, handleTransferOwnership } from './change-members';
import { handleAcceptInvitation, handleDeclineInvitation, handleListInvitations } from './received-invitations';
import { handleInviteMember, handleRevokeInvitation } from './sent-invitations';

export const inviteMember = createShopCallable(inviteMemberOperation, handleInviteMember, { secrets: ['SMTP_URL'] });
export const revokeInvitation = createShopCallable(revokeInvitationOperation, handleRevokeInvitation);
export const listInvitations = createUserCallable(listInvitationsOperation, handleListInvitations);
export const acceptInvitation = createUserCallable(acceptInvitationOperation, handleAcceptInvitation);
export const declineInvitation = createUserCallable(declineInvitationOperation, handleDeclineInvitation);
export const removeMember = createShopCallable(removeMemberOperation, handleRemoveMember);
export const transferOwnership = createShopCallable(transferOwnershipOperation, handleTransferOwnership);
export const leaveShop = createShopCallable(leaveShopOperation, handleLeaveShop);
