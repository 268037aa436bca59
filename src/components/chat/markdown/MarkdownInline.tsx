import { decodeHTMLStrict } from 'entities';
import type { MarkedToken, Token } from 'marked';
import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';

import { useDependencies } from '../../../hooks/useDependencies';
import { colors, fonts, fontSizes } from '../../../theme';
import { showErrorMessage } from '../../common/showMessage';
import { narrowTokens } from './lexMarkdown';

/** Any other scheme could start an action in another app. */
const OPENABLE_URL = /^(https?:\/\/|mailto:)/i;

/** Renders inside a `Text`. The spans are native texts, which inherit its size and colour. */
export function MarkdownInline({ tokens }: { tokens: Token[] }) {
  return narrowTokens(tokens).map((token, index) => <Span key={index} token={token} />);
}

function Span({ token }: { token: MarkedToken }) {
  switch (token.type) {
    case 'strong':
    case 'em':
    case 'del':
      return (
        <NativeText style={styles[token.type]}>
          <MarkdownInline tokens={token.tokens} />
        </NativeText>
      );
    case 'codespan':
      return <NativeText style={styles.code}>{token.text}</NativeText>;
    case 'link':
      return (
        <Link url={token.href}>
          <MarkdownInline tokens={token.tokens} />
        </Link>
      );
    case 'image':
      return <Link url={token.href}>{token.text ? `Image: ${token.text}` : 'Image'}</Link>;
    case 'text':
      return decodeHTMLStrict(token.text);
    case 'escape':
      return token.text;
    case 'br':
      return '\n';
    case 'checkbox':
      return null;
    default:
      return token.raw;
  }
}

function Link({ url, children }: { url: string; children: ReactNode }) {
  const { deviceControls } = useDependencies();
  if (!OPENABLE_URL.test(url)) return children;
  const openLink = () => {
    deviceControls
      .openUrl(url)
      .catch(() => showErrorMessage('Could not open the link', 'No app on this device opens it.'));
  };
  return (
    <NativeText role="link" accessibilityHint={url} onPress={openLink} style={styles.link}>
      {children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '700' },
  em: { fontStyle: 'italic' },
  del: { textDecorationLine: 'line-through' },
  code: {
    fontFamily: fonts.mono,
    fontSize: fontSizes.sm,
    // Android falls back to the system font for an inherited weight or style that the family lacks.
    fontWeight: 'normal',
    fontStyle: 'normal',
    backgroundColor: colors.background,
  },
  link: { color: colors.blueText, textDecorationLine: 'underline' },
});
