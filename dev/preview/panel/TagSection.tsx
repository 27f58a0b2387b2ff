import { useState } from 'react';

import type { PhoneControls } from '../state/PhoneControls.ts';
import { ADDED_TAG_COUNT_KEY } from '../state/storageKeys.ts';
import { SelectedTag } from './SelectedTag.tsx';
import {
  BLANK_TAGS,
  buildSticker,
  type CatalogTag,
  ORG_TAGS,
  PERSONAL_TAGS,
  UNUSUAL_TAGS,
} from './tagCatalog.ts';
import { useStoredValue } from './useStoredValue.ts';

export function TagSection({ getPhone }: { getPhone: () => PhoneControls | undefined }) {
  const [addedTagCount, setAddedTagCount] = useStoredValue(ADDED_TAG_COUNT_KEY);
  const [selectedTag, setSelectedTag] = useState(() => buildSticker(0));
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
    <section>
      <h2>Tags</h2>
      <SelectedTag key={selectedTag.uid} catalogTag={selectedTag} getPhone={getPhone} />
      <div className="card chips">
        <h3>New</h3>
        {[...stickers, ...BLANK_TAGS].map(renderChip)}
        <button onClick={addSticker}>+ Add a sticker</button>
        <h3>Unusual</h3>
        {UNUSUAL_TAGS.map(renderChip)}
        <h3>On personal items</h3>
        {PERSONAL_TAGS.map(renderChip)}
        <h3>On the organization’s items</h3>
        {ORG_TAGS.map(renderChip)}
      </div>
    </section>
  );
}
