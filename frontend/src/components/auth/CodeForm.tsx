import { CODE_LENGTH, isRefusal } from '@chairday/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useRequestCodeMutation } from '../../api/auth';
import { MIN_TOUCH_SIZE, useColors } from '../../theme';
import { Column, Row, showToast, Text, TextButton } from '../ui';
import { CodeField } from './CodeField';
import { RequestError } from './RequestError';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  /** The address that has just been sent a code. */
  email: string;
  /** The state of the request that `onSubmit` starts. */
  submission: { isPending: boolean; error: Error | null; reset: () => void };
  onSubmit: (code: string) => void;
}

function useCountdown(durationSeconds: number): { remainingSeconds: number; restart: () => void } {
  // A deadline, not a tick count: timers pause while the user reads the e-mail in another app.
  const [startTime, setStartTime] = useState(() => Date.now());
  const [now, setNow] = useState(startTime);
  const remainingSeconds = Math.max(0, durationSeconds - Math.floor(Math.max(0, now - startTime) / 1000));
  const isRunning = remainingSeconds > 0;
  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isRunning]);
  return { remainingSeconds, restart: () => setStartTime(Date.now()) };
}

/** Submits by itself when the last digit arrives. */
export function CodeForm({ email, submission, onSubmit }: CodeFormProps): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const requestCode = useRequestCodeMutation();
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const [typedCode, setTypedCode] = useState('');
  const isRefused = isRefusal(submission.error, 'code_invalid', 'code_locked');
  // A refused code is cleared, so that the next one can be typed or pasted at once.
  const code = isRefused ? '' : typedCode;

  function changeCode(nextCode: string): void {
    if (submission.isPending || nextCode === code) return;
    setTypedCode(nextCode);
    submission.reset();
    requestCode.reset();
    if (nextCode.length === CODE_LENGTH) onSubmit(nextCode);
  }

  function resendCode(): void {
    setTypedCode('');
    submission.reset();
    requestCode.mutate(email, {
      onSuccess: () => {
        countdown.restart();
        showToast({ message: t('auth.code.resent') });
      },
    });
  }

  function renderStatus(): ReactNode {
    if (submission.isPending || requestCode.isPending) {
      return (
        <>
          <ActivityIndicator aria-hidden color={colors.accent} />
          <Text aria-live="polite" color="textSecondary">
            {t(submission.isPending ? 'auth.code.checking' : 'auth.code.sending')}
          </Text>
        </>
      );
    }
    if (countdown.remainingSeconds === 0)
      return <TextButton icon="refresh" label={t('auth.code.resend')} onPress={resendCode} />;
    return (
      <Text color="textSecondary" isTabular isCentered>
        {t('auth.code.resendIn', { seconds: countdown.remainingSeconds })}
      </Text>
    );
  }

  return (
    <Column gap="md">
      <CodeField value={code} hasError={isRefused} onChange={changeCode} />
      <RequestError error={submission.error} onRetry={() => onSubmit(code)} />
      <RequestError error={requestCode.error} onRetry={resendCode} />
      <Row justify="center" style={styles.status}>
        {renderStatus()}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ status: { minHeight: MIN_TOUCH_SIZE } });
