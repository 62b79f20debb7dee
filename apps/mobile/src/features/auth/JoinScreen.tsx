import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { useSessionState } from '@/session/SessionContext';
import { Button } from '@/ui/Button';
import { navigateBack } from '@/ui/screens/navigate-back';

import { OnboardingScreen } from './OnboardingScreen';
import { SignedInFooter } from './SignedInFooter';
import { SignedInJoinForm } from './SignedInJoinForm';
import { SignedOutJoinForm } from './SignedOutJoinForm';

/** Opened from sign-in, from Create Site, or by an invitation's link, which supplies the parameters. */
export function JoinScreen(): ReactNode {
  const { code = '', email = '' } = useLocalSearchParams<{ code?: string; email?: string }>();
  // expo-router decodes a deep link's query twice, which turns the + of an address into a space.
  const invitedEmail = email.replaceAll(' ', '+');
  const state = useSessionState();
  const hasSite = state.status === 'signedIn' && state.session.user.siteId !== null;
  const [hadSiteOnOpen] = useState(hasSite);

  if (hasSite && !hadSiteOnOpen) return <Redirect href="/" />;
  if (hasSite) {
    return (
      <OnboardingScreen
        icon="site"
        title="You already have a site"
        message={`${state.session.user.email} is signed in. To accept an invitation for another address, sign out in Settings and open the link again.`}
      >
        <Button label="Continue" onPress={navigateBack} />
      </OnboardingScreen>
    );
  }

  return (
    <OnboardingScreen icon="patients" title="Join your team" message="Use the code in your invitation.">
      {state.status === 'signedIn' ? (
        <SignedInJoinForm key={code} initialCode={code} />
      ) : (
        <SignedOutJoinForm key={code} initialCode={code} initialEmail={invitedEmail} />
      )}
      <Button variant="text" label="Back" onPress={navigateBack} />
      <SignedInFooter />
    </OnboardingScreen>
  );
}
