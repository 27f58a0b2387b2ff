import { useEffect } from 'react';
import { Keyboard } from 'react-native';

import { MAX_BORROWER_SEARCH_LENGTH } from '@tapsake/data/loans/borrowers';

import { FieldRow, type FieldRowProps } from '@app/components/FieldRow';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionPlaceholder } from '@app/components/SectionPlaceholder';
import { ToneIcon } from '@app/components/ToneIcon';
import { UserAvatar } from '@app/components/UserAvatar';
import { joinDetails } from '@app/utils/formatText';

import { useBorrowerSearchQuery } from '../hooks/useBorrowerSearchQuery';
import { type BorrowerAccount, type BorrowerChoice, isEmailAddress } from './borrowerChoice';

interface Props {
  value: BorrowerChoice;
  errorMessage?: string;
  /** Lets the form focus the text input when it is invalid. */
  inputRef: FieldRowProps['ref'];
  onChange: (value: BorrowerChoice) => void;
}

function describeAccount({ hasBorrowed, isColleague }: BorrowerAccount): string {
  return joinDetails(isColleague ? 'Colleague' : 'On Tapsake', hasBorrowed && 'Borrowed before');
}

/** Searches for an account while the user types, and offers the typed name as an alternative. */
export function BorrowerField({ value, errorMessage, inputRef, onChange }: Props) {
  const text = value.text.trim();
  const selectedAccount = value.account;
  const searchQuery = useBorrowerSearchQuery(text);
  const { matches } = searchQuery;

  const accounts =
    selectedAccount && !matches.some(({ id }) => id === selectedAccount.id)
      ? [selectedAccount, ...matches]
      : matches;
  const isName = text !== '' && !isEmailAddress(text);
  const isUnmatchedAddress = isEmailAddress(text) && accounts.length === 0;

  // An email address matches at most one account, which needs no separate press.
  const addressMatch = isEmailAddress(text) && !searchQuery.isSearching ? matches[0] : undefined;
  useEffect(() => {
    if (addressMatch && !value.account) onChange({ ...value, account: addressMatch });
  }, [addressMatch, value, onChange]);

  function selectAccount(account: BorrowerAccount | null) {
    Keyboard.dismiss();
    onChange({ ...value, account });
  }

  function renderSearchStatus() {
    const hasFailed = text !== '' && (searchQuery.isPaused || searchQuery.error !== null);
    if (hasFailed || (isUnmatchedAddress && searchQuery.isSearching)) {
      return <SectionPlaceholder query={searchQuery} />;
    }
    return (
      isUnmatchedAddress && (
        <ListRow
          title="No account found"
          detail="Check the address, or enter their name instead."
          leading={<ToneIcon icon="account-question-outline" tone="neutral" />}
        />
      )
    );
  }

  return (
    <ListSection title="Who’s borrowing it?">
      <FieldRow
        ref={inputRef}
        label="Borrower"
        placeholder="Name or email"
        value={value.text}
        errorMessage={errorMessage}
        onChangeText={(newText) => onChange({ text: newText, account: null })}
        maxLength={MAX_BORROWER_SEARCH_LENGTH}
        autoCapitalize="words"
        autoComplete="off"
        textContentType="none"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {accounts.map((account) => (
        <ListRow
          key={account.id}
          title={account.displayName}
          detail={describeAccount(account)}
          leading={<UserAvatar name={account.displayName} />}
          selection={{ role: 'radio', isSelected: account.id === selectedAccount?.id }}
          onPress={() => selectAccount(account)}
        />
      ))}
      {isName && (
        <ListRow
          title={`Use the name “${text}”`}
          detail="For someone without an account"
          leading={<ToneIcon icon="account-plus-outline" tone="neutral" />}
          selection={{ role: 'radio', isSelected: selectedAccount === null }}
          onPress={() => selectAccount(null)}
        />
      )}
      {renderSearchStatus()}
    </ListSection>
  );
}
