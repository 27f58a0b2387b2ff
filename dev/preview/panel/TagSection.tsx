import { Fragment, useState } from 'react';

import type { PhoneControls } from '../state/PhoneControls.ts';
import { ADDED_TAG_COUNT_KEY } from '../state/storageKeys.ts';
import { SelectedTag } from './SelectedTag.tsx';
import {
  BLANK_TAGS,
  buildSticker,
  type CatalogTag,
  INITIAL_TAG,
  TAG_GROUPS,
} from './tagCatalog.ts';
import { useStoredValue } from './useStoredValue.ts';

interface Props {
  getPhone: () => PhoneControls | undefined;
  onTap: () => void;
}

export function TagSection({ getPhone, onTap }: Props) {
  const [addedTagCount, setAddedTagCount] = useStoredValue(ADDED_TAG_COUNT_KEY);
  const [selectedTag, setSelectedTag] = useState(INITIAL_TAG);
  const stickers = Array.from({ length: 1 + Number(addedTagCount) }, (_, index) =>
    buildSticker(index),
  );

  function addSticker() {
    setAddedTagCount(String(stickers.length));
    setSelectedTag(buildSticker(stickers.length));
  }

  function renderChip(tag: CatalogTag) {
    return (
      <button
        key={tag.uid}
        aria-pressed={tag.uid === selectedTag.uid}
        onClick={() => setSelectedTag(tag)}
      >
        {tag.label}
      </button>
    );
  }

  return (
    <section id="tags">
      <h2>2. Tap a tag</h2>
      <p>Press Scan in the app, choose a tag below, and tap it.</p>
      <SelectedTag
        key={selectedTag.uid}
        catalogTag={selectedTag}
        getPhone={getPhone}
        onTap={onTap}
      />
      <div className="card controls chips">
        <h3>Ready to link</h3>
        {[...stickers, ...BLANK_TAGS].map(renderChip)}
        <button onClick={addSticker}>+ Add a sticker</button>
        {TAG_GROUPS.map(({ title, tags }) => (
          <Fragment key={title}>
            <h3>{title}</h3>
            {tags.map(renderChip)}
          </Fragment>
        ))}
      </div>
    </section>
  );
}
