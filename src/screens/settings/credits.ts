import type { EmojiName } from '../../components/illustration/emoji';
import type { DeviceService } from '../../services/device';
import LICENCES from './licences.json';

type Platform = DeviceService['platform'];

export interface Credit {
  title: string;
  detail: string;
  notices: { name: string; notice: string }[];
  terms: string;
}

interface AssetCredit extends Credit {
  emojiName: EmojiName;
  /** Set if only one platform's app contains the asset. */
  platform?: Platform;
}

const ASSET_CREDITS: AssetCredit[] = [
  {
    emojiName: 'bookmark-tabs',
    title: 'Typefaces',
    detail: 'Fraunces and Plus Jakarta Sans',
    notices: [
      {
        name: 'Fraunces',
        notice: 'Copyright 2018 The Fraunces Project Authors',
      },
      {
        name: 'Plus Jakarta Sans',
        notice: 'Copyright 2020 The Plus Jakarta Sans Project Authors',
      },
    ],
    terms: `SIL Open Font License, Version 1.1\n\n${LICENCES.terms['OFL-1.1']}`,
  },
  {
    emojiName: 'broccoli',
    title: 'Food pictures',
    detail: 'Fluent Emoji by Microsoft',
    notices: [
      {
        name: 'Fluent Emoji Flat (MIT)',
        notice: 'Copyright (c) Microsoft Corporation',
      },
    ],
    terms: LICENCES.terms.MIT,
  },
  {
    emojiName: 'magnifying-glass-tilted-left',
    title: 'Icons',
    detail: 'Lucide',
    notices: [
      {
        name: 'Lucide (ISC)',
        notice: 'Copyright (c) 2026 Lucide Icons and Contributors',
      },
      {
        name: 'Icons derived from Feather (MIT)',
        notice: 'Copyright (c) 2013-present Cole Bemis',
      },
    ],
    terms: `${LICENCES.terms.ISC}\n\n${LICENCES.terms.MIT}`,
  },
  {
    emojiName: 'green-salad',
    title: 'Calories and weights',
    detail: 'US Department of Agriculture',
    notices: [
      {
        name: 'Standard Reference, Release 28 (2015)',
        notice: 'USDA Agricultural Research Service, Nutrient Data Laboratory',
      },
    ],
    terms:
      'This data is in the public domain. Figures for foods that it doesn’t list are our own estimates.',
  },
  {
    emojiName: 'camera',
    platform: 'android',
    title: 'Food recognition',
    detail: 'Mobile Object Labeler by Google',
    notices: [
      {
        name: 'Mobile Object Labeler',
        notice: 'A model by Google, under the licence below.',
      },
    ],
    terms: LICENCES.terms['Apache-2.0'],
  },
];

function filterByPlatform<Entry extends { platform?: string }>(
  entries: Entry[],
  platform: Platform,
): Entry[] {
  return entries.filter(entry => (entry.platform ?? platform) === platform);
}

export function listAssetCredits(platform: Platform): AssetCredit[] {
  return filterByPlatform(ASSET_CREDITS, platform);
}

/** Returns the libraries of licences.json, which scripts/generateLicences.ts writes, grouped by licence. */
export function listLibraryCredits(platform: Platform): Credit[] {
  const libraries = filterByPlatform(LICENCES.libraries, platform);
  return Object.entries(LICENCES.terms)
    .map(([licence, terms]) => {
      const notices = libraries.filter(library => library.licence === licence);
      const isSpdxIdentifier = !licence.includes(' ');
      return {
        title: isSpdxIdentifier ? `${licence} licence` : licence,
        detail:
          notices.length === 1
            ? notices[0].name
            : `${notices.length} libraries`,
        notices,
        terms,
      };
    })
    .filter(credit => credit.notices.length > 0);
}
