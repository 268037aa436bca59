import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../../theme';
import type { ToolMessage } from '../../../types/chat';
import { StatusLabel } from '../../common/StatusLabel';
import { Text } from '../../common/Text';
import { Bubble } from './Bubble';

export function QuestionCard({ message }: { message: ToolMessage }) {
  const { questions = [], answers = {}, status } = message;
  const answerById = new Map(Object.entries(answers));
  return (
    <Bubble side="agent" isWide>
      <StatusLabel icon="help-circle" label={questions.length > 1 ? 'Questions' : 'Question'} />
      {questions.map(({ id, text }, index) => {
        const answer = answerById.get(id);
        return (
          <View key={index} style={styles.question}>
            <Text selectable>{text}</Text>
            {answer ? (
              <Text
                selectable
                variant="strong"
                color={colors.blueText}
                aria-label={`Your answer: ${answer}`}
              >
                {answer}
              </Text>
            ) : (
              status !== 'running' && <Text variant="caption">Not answered</Text>
            )}
          </View>
        );
      })}
    </Bubble>
  );
}

const styles = StyleSheet.create({
  question: { gap: spacing.xs },
});
