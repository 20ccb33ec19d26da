import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {spacing, useTheme} from '../../../design-system';

const SCAN_FRAME_PATH =
  'M14 56V34a20 20 0 0 1 20-20h22M264 14h22a20 20 0 0 1 20 20v22M306 174v22a20 20 0 0 1-20 20h-22M56 216H34a20 20 0 0 1-20-20v-22';

/** A business card in a scan frame, drawn on the team's gradient. It takes only spare height. */
export default function CardIllustration() {
  const {primary, onPrimary} = useTheme().colors;
  return (
    <View aria-hidden style={styles.container}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="-20 0 360 230">
          <Path
            d={SCAN_FRAME_PATH}
            stroke={onPrimary}
            strokeWidth={4}
            strokeLinecap="round"
            fill="none"
            opacity={0.7}
          />
          <Rect
            x={44}
            y={45}
            width={232}
            height={140}
            rx={14}
            fill={onPrimary}
            opacity={0.22}
            transform="rotate(5 160 115)"
          />
          <G transform="rotate(-4 160 115)">
            <Rect x={44} y={45} width={232} height={140} rx={14} fill={onPrimary} />
            <G fill={primary}>
              <Circle cx={84} cy={87} r={20} opacity={0.2} />
              <Circle cx={84} cy={82} r={6} />
              <Path d="M73 99a11 9 0 0 1 22 0z" />
              <Rect x={116} y={74} width={104} height={11} rx={5.5} />
              <Rect x={116} y={93} width={70} height={8} rx={4} opacity={0.35} />
              <Rect x={64} y={137} width={150} height={7} rx={3.5} opacity={0.2} />
              <Rect x={64} y={154} width={108} height={7} rx={3.5} opacity={0.2} />
              <Circle cx={244} cy={153} r={16} />
            </G>
            <Path
              d="M237 153l5 5 9-10"
              stroke={onPrimary}
              strokeWidth={3}
              strokeLinecap="round"
              strokeLinejoin="round"
              fill="none"
            />
          </G>
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexGrow: 1, marginBottom: spacing.lg},
});
