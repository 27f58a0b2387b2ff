import { useState } from 'react';

import type { PhoneControls } from '../state/PhoneControls.ts';
import { ADDED_TAG_COUNT_KEY } from '../state/storageKeys.ts';
import { SelectedTag } from './SelectedTag.tsx';
import {
  BLANK_TAGS,
  buildNewTag,
  type CatalogTag,
  EDGE_CASE_TAGS,
  ORG_TAGS,
  PERSONAL_TAGS,
} from './tagCatalog.ts';
import { useStoredValue } from './useStoredValue.ts';

export function TagSection({ getPhone }: { getPhone: () => PhoneControls | undefined }) {
  const [addedTagCount, setAddedTagCount] = useStoredValue(ADDED_TAG_COUNT_KEY);
  const [selectedTag, setSelectedTag] = useState(() => buildNewTag(0));
  const newTags = Array.from({ length: 1 + Number(addedTagCount) }, (_, index) =>
    buildNewTag(index),
  );

  function addNewTag() {
    setAddedTagCount(String(newTags.length));
    setSelectedTag(buildNewTag(newTags.length));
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
        {[...newTags, ...BLANK_TAGS].map(renderChip)}
        <button onClick={addNewTag}>+ Add a sticker</button>
        <h3>Unusual</h3>
        {EDGE_CASE_TAGS.map(renderChip)}
        <h3>On personal items</h3>
        {PERSONAL_TAGS.map(renderChip)}
        <h3>On the organization’s items</h3>
        {ORG_TAGS.map(renderChip)}
      </div>
    </section>
  );
}
