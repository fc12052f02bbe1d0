import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import { useCloseOverlays } from '@/components/overlayStack';
import { parseJoinLink } from '@/domain/shareCode';
import { useServices } from '@/services/ServicesContext';

export interface PendingJoinLink {
  code: string | null;
  clearCode: () => void;
}

/** Holds the latest join link until it is cleared, so that it persists through sign-in. */
export function usePendingJoinLink(): PendingJoinLink {
  const { links } = useServices();
  const [code, setCode] = useState<string | null>(null);
  useEffect(() => {
    // The sign-in redirect is also a link, and must not replace the code.
    const subscription = links.onOpen((url) => setCode((pending) => parseJoinLink(url) ?? pending));
    return () => subscription.remove();
  }, [links]);
  return { code, clearCode: () => setCode(null) };
}

/** Opens Join once for each link. Mount it after the navigator, whose effects must run first. */
export function JoinLinkRedirect({ code, clearCode }: PendingJoinLink) {
  const navigation = useNavigation();
  const closeOverlays = useCloseOverlays();
  const openJoinScreen = useEffectEvent((linkCode: string) => {
    clearCode();
    closeOverlays(() => navigation.navigate('Join', { code: linkCode }));
  });
  useEffect(() => {
    if (code !== null) openJoinScreen(code);
  }, [code]);
  return null;
}
