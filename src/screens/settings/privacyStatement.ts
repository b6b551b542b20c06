import type { EmojiName } from '../../components/illustration/emoji';
import type { DeviceService } from '../../services/device';

interface PrivacySection {
  emojiName: EmojiName;
  title: string;
  text: string;
}

const PLATFORM_FACTS = {
  ios: {
    recognition:
      'Foods and labels are recognised by Apple’s Vision, which is part of your iPhone and works offline.',
    cloudBackup: 'They’re left out of iCloud Backup.',
    store: 'the App Store',
    voice:
      'If you ask Siri, your question and its answer are handled by Apple under your Siri settings.',
  },
  android: {
    recognition:
      'Foods and labels are recognised on the phone by Google’s ML Kit. ML Kit normally sends Google usage figures, so this app has no permission to use the internet. Google Play services is part of your phone and follows Google’s own privacy policy.',
    cloudBackup:
      'They’re left out of Google’s cloud backup, though a direct transfer between two Android phones can copy them.',
    store: 'Google Play',
    voice: 'The shortcut only speaks with a voice that works offline.',
  },
};

export function listPrivacySections(
  platform: DeviceService['platform'],
): PrivacySection[] {
  const { recognition, cloudBackup, store, voice } = PLATFORM_FACTS[platform];
  return [
    {
      emojiName: 'camera',
      title: 'Your photos',
      text: `Photos are never uploaded. Once the app’s copy is 24 hours old, it’s deleted the next time you open the app.\n\n${recognition}`,
    },
    {
      emojiName: 'spiral-calendar',
      title: 'Your plans',
      text: `Ideas are made on this phone, and your foods, plans and preferences are kept only here. ${cloudBackup}\n\nTo keep them safe or move to a new phone, use “Back up” in Settings.`,
    },
    {
      emojiName: 'bookmark-tabs',
      title: 'Exports and backups',
      text: 'These go only where you send them. They aren’t encrypted, so anyone with the file can read it, and a folder that syncs to the cloud will take them there.',
    },
    {
      emojiName: 'speech-balloon',
      title: 'Widget and voice',
      text: `Both read a copy of your coming dinners that’s kept on this phone. The app never uses the microphone. ${voice}`,
    },
    {
      emojiName: 'party-popper',
      title: 'Pro',
      text: `Buying and checking a subscription is the only thing that needs a connection, and ${store} takes care of it. We never see your card details, and the store never sees your dinners.`,
    },
    {
      emojiName: 'basket',
      title: 'Deleting it all',
      text: '“Delete all data” in Settings erases everything the app holds. We have no copy, so there’s nothing to ask us to remove.',
    },
  ];
}
