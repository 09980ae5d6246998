import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Column, createStyles, spacing, Text, Touchable } from '../../ui/index.ts';
import { joinPhrases } from '../devices/index.ts';
import { rateLinkQuality } from '../devices/parts/link-quality.ts';
import { getLinkStyle } from './link-style.ts';
import { NodeMarker } from './map-symbols.tsx';
import type { TreeNode } from './network-tree.ts';

const INDENT = 18;
const MARKER_SIZE = 16;
/** Deeper nodes are not indented further, which leaves room for their names. */
const MAX_INDENT_DEPTH = 7;

function getTrunkX({ depth }: TreeNode): number {
  return Math.min(depth, MAX_INDENT_DEPTH) * INDENT + MARKER_SIZE / 2;
}

/** The ancestors whose trunk runs past this row to a later child. */
function listOpenAncestors({ parent, isLastChild }: TreeNode): TreeNode[] {
  if (!parent) return [];
  return isLastChild ? listOpenAncestors(parent) : [parent, ...listOpenAncestors(parent)];
}

function Branches({ node }: { node: TreeNode }) {
  const styles = useStyles();
  const trunkX = getTrunkX(node);
  const parentX = node.parent && getTrunkX(node.parent);
  return (
    <View style={{ width: trunkX - MARKER_SIZE / 2 }}>
      {listOpenAncestors(node).map((ancestor) => (
        <View key={ancestor.depth} style={[styles.trunk, { left: getTrunkX(ancestor) }]} />
      ))}
      {parentX !== undefined && (
        <View style={[styles.trunk, styles.branch, { left: parentX, width: trunkX - parentX }]} />
      )}
      {node.hasChildren && <View style={[styles.trunk, { left: trunkX, top: '50%' }]} />}
    </View>
  );
}

interface NetworkRowProps {
  node: TreeNode;
  /** False in a filtered list, where the branches would lead nowhere. */
  showsBranches: boolean;
  onPress?(): void;
}

export function NetworkRow({ node, showsBranches, onPress }: NetworkRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name, role, parent, linkQuality, responded } = node;
  const parentText = parent
    ? t('deviceTools.map.parent', { name: parent.name })
    : t('deviceTools.map.noParent');

  const content = (
    <View style={styles.row}>
      {showsBranches && <Branches node={node} />}
      <Svg width={MARKER_SIZE} height={MARKER_SIZE} style={styles.marker}>
        <NodeMarker role={role} responded={responded} x={MARKER_SIZE / 2} y={MARKER_SIZE / 2} />
      </Svg>
      <Column flex gap="none" justify="center" style={styles.text}>
        <Text variant="strong">{name}</Text>
        {role !== 'coordinator' && (
          <Text variant="caption" color={responded ? 'secondary' : 'danger'}>
            {joinPhrases([!responded && t('deviceTools.map.silent'), parentText])}
          </Text>
        )}
      </Column>
      {linkQuality !== null && (
        <Column gap="none" align="flex-end" justify="center">
          <Text variant="strong" tabular>
            {linkQuality}
          </Text>
          <Text variant="caption" color={getLinkStyle(node).color}>
            {t(`devices.linkRatings.${rateLinkQuality(linkQuality)}`)}
          </Text>
        </Column>
      )}
    </View>
  );
  return onPress ? (
    <Touchable onPress={() => onPress()}>{content}</Touchable>
  ) : (
    <View accessible>{content}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', minHeight: 52, paddingHorizontal: spacing.lg },
  marker: { alignSelf: 'center', zIndex: 1 },
  text: { paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  trunk: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    marginLeft: -0.5,
    borderLeftWidth: 1,
    borderColor: colors.outline,
  },
  branch: { bottom: '50%', borderBottomWidth: 1, borderBottomLeftRadius: spacing.sm },
}));
