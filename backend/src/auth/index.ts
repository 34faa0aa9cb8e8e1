import { deleteAccountOperation, requestCodeOperation, verifyCodeOperation } from '@chairday/domain';
import { createPublicCallable, createUserCallable } from '../platform/callable';
import { handleDeleteAccount } from './delete-account';
import { handleRequestCode } from './request-code';
import { handleVerifyCode } from './verify-code';

export const requestCode = createPublicCallable(requestCodeOperation, handleRequestCode, {
  secrets: ['SMTP_URL', 'SIGN_IN_CODE_SECRET'],
});
export const verifyCode = createPublicCallable(verifyCodeOperation, handleVerifyCode, {
  secrets: ['SIGN_IN_CODE_SECRET'],
});
export const deleteAccount = createUserCallable(deleteAccountOperation, handleDeleteAccount);
