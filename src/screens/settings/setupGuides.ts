import type { DeviceService } from '../../services/device';

interface SetupGuide {
  widgetSteps: string[];
  voiceTitle: string;
  /** A phrase of DinnerAnswerIntent.swift, or the label of the shortcut in shortcuts.xml. */
  question: string;
  voiceSteps: string[];
}

export const SETUP_GUIDES: Record<DeviceService['platform'], SetupGuide> = {
  ios: {
    widgetSteps: [
      'Touch and hold an empty part of your Home Screen.',
      'Tap Edit, then Add Widget. On iOS 17, tap +.',
      'Search for Second Supper and pick the small or medium size.',
    ],
    voiceTitle: 'Ask Siri',
    question: 'What’s for dinner in Second Supper?',
    voiceSteps: [
      'Wake Siri and ask the question above. There’s nothing to set up.',
      'For a shorter question, make a new shortcut in the Shortcuts app and add Second Supper’s “What’s for dinner?” action.',
      'Name it “What’s for dinner”. Now that’s all you need to say.',
    ],
  },
  android: {
    widgetSteps: [
      'Touch and hold an empty part of your home screen.',
      'Tap Widgets and find Second Supper.',
      'Drag “Tonight and tomorrow” to where you’d like it.',
    ],
    voiceTitle: 'Hear it with a shortcut',
    question: 'What’s for dinner?',
    voiceSteps: [
      'Touch and hold the Second Supper icon.',
      'Tap “What’s for dinner?”. Your phone shows the answer, and says it aloud if it has an offline English voice.',
      'Drag that shortcut to your home screen to keep it one tap away.',
    ],
  },
};
