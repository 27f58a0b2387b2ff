import { SUPPORT_TOPIC_NAMES, type SupportTopic } from '@tapsake/data/support/schemas';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';

import { TOPIC_CONTENT } from '../topicContent';

export function TopicRow({ topic, onPress }: { topic: SupportTopic; onPress?: () => void }) {
  const { icon, color, detail } = TOPIC_CONTENT[topic];
  return (
    <ListRow
      title={SUPPORT_TOPIC_NAMES[topic]}
      detail={detail}
      leading={<IconTile icon={icon} color={color} />}
      onPress={onPress}
    />
  );
}
