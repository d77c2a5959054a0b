import { Children, cloneElement, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useScript } from '@/hooks/use-script';
import { HAN_FACE, HAN_LANGUAGE } from './han-faces';

/** Characters, with the Chinese punctuation among and after them. */
const HAN_RUN = /(\p{Script=Han}[\p{Script=Han}，。！？、；：]*)/u;

const faces = StyleSheet.create({
  simplified: { fontFamily: HAN_FACE.simplified },
  traditional: { fontFamily: HAN_FACE.traditional },
});

function HanRun({ children }: PropsWithChildren) {
  const script = useScript();
  return (
    <Text lang={HAN_LANGUAGE[script]} style={faces[script]}>
      {children}
    </Text>
  );
}

/** The inside of a `Text`, with its Chinese in the face of the learner's script. It looks into plain `Text` too. */
export function withHanRuns(node: ReactNode): ReactNode {
  if (typeof node === 'string') {
    if (!HAN_RUN.test(node)) return node;
    return node.split(HAN_RUN).map((run, at) => (at % 2 === 0 ? run : <HanRun key={at}>{run}</HanRun>));
  }
  if (Array.isArray(node)) return Children.map(node, withHanRuns);
  const isText = isValidElement<PropsWithChildren>(node) && node.type === Text;
  return isText ? cloneElement(node, undefined, withHanRuns(node.props.children)) : node;
}
