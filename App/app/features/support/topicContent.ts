import type { SupportTopic } from '@tapsake/data/support/schemas';

import type { GlyphName } from '@app/components/Glyph';
import type { TileColor } from '@app/theme/colors';

interface TopicContent {
  icon: GlyphName;
  color: TileColor;
  detail: string;
  placeholder: string;
}

export const TOPIC_CONTENT: Record<SupportTopic, TopicContent> = {
  question: {
    icon: 'chat-question',
    color: 'blue',
    detail: 'Items, tags or your plan',
    placeholder: 'What would you like to know?',
  },
  tag_replacement: {
    icon: 'tag',
    color: 'orange',
    detail: 'Damaged or won’t scan',
    placeholder: 'Which item is the tag on, and what happens when you scan it?',
  },
  business_onboarding: {
    icon: 'office-building',
    color: 'indigo',
    detail: 'Get your team set up',
    placeholder: 'How many people, sites and tools do you have?',
  },
  feature_request: {
    icon: 'lightbulb-on',
    color: 'green',
    detail: 'Tell us what’s missing',
    placeholder: 'What would you like Tapsake to do?',
  },
};
