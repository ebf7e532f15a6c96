import SearchIcon from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';
import { getErrorMessage } from '../../../shared/api/errors';
import { LIMITS } from '../../../shared/api/limits';
import { InputBox } from '../../../shared/forms';
import { ScrollContent, StackScreen } from '../../../shared/layout';

import {
  EmptyState,
  ErrorState,
  Footnote,
  Icon,
  IconButton,
  Notice,
  RowsSkeleton,
  useColors,
} from '../../../shared/ui';
import { ResultList } from '../components/ResultList';
import { type Search, useSearch } from '../hooks/useSearch';

function NoResults({
  query,
  results,
  error,
  retrySearch,
}: Search): ReactElement {
  if (query === '') {
    return (
      <EmptyState
        icon={SearchIcon}
        title="Find anything"
        message="Projects, notes, vendors, findings, and the words inside your documents and receipts."
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title="Couldn't search"
        message={getErrorMessage(error)}
        onRetry={retrySearch}
      />
    );
  }
  if (!results) {
    return <RowsSkeleton />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title="No matches"
      message="Try fewer words, or just the start of a word."
    />
  );
}

export function SearchScreen(): ReactElement {
  const colors = useColors();

  const [text, setText] = useState('');
  const search = useSearch(text);
  const results = search.query === '' ? [] : (search.results ?? []);

  return (
    <StackScreen>
      <View className="gap-2 px-6 pb-1 pt-2">
        <InputBox>
          <View className="pl-4">
            <Icon icon={SearchIcon} size={18} />
          </View>
          <TextInput
            aria-label="Search everything"
            value={text}
            onChangeText={setText}
            placeholder="Search everything"
            placeholderTextColor={colors['muted-foreground']}
            maxLength={LIMITS.shortTextLength}
            returnKeyType="search"
            autoCapitalize="none"
            autoCorrect={false}
            autoFocus
            className="min-h-[46px] min-w-0 flex-1 p-3 text-[16px] text-foreground"
          />
          {text !== '' && (
            <IconButton
              label="Clear search"
              icon={X}
              tone="neutral"
              onPress={() => setText('')}
            />
          )}
        </InputBox>
        {search.error && results.length > 0 && (
          <Notice
            tone="caution"
            title="Only titles and names were searched"
            message={getErrorMessage(search.error)}
            onPress={search.retrySearch}
          />
        )}
        {search.isCacheOnly && !search.error && (
          <Footnote text="Offline, only titles and names are searched." />
        )}
      </View>
      {results.length > 0 ? (
        <ResultList results={results} />
      ) : (
        <ScrollContent>
          <NoResults {...search} />
        </ScrollContent>
      )}
    </StackScreen>
  );
}
