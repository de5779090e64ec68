import { useEffect, type ReactNode } from 'react';
import { SyncBanner } from '../components/SyncBanner';
import { pushChannel } from '../device/pushChannel';
import { useDeviceSync } from '../hooks/useDeviceSync';
import { useOnline, useUser } from '../hooks/useSession';
import { useMeQuery } from '../services/ShellService';
import { openLink } from './links';
import { preloadScreens } from './screenCode';

/** Runs, and is drawn under the screens, for as long as a registered person is signed in. */
export function AppWide(): ReactNode {
  const { role } = useUser();
  const online = useOnline();
  useMeQuery();
  useEffect(() => (online ? preloadScreens(role) : undefined), [role, online]);
  useEffect(() => pushChannel.onOpen(message => openLink(message.link)), []);
  useDeviceSync();
  return <SyncBanner />;
}
