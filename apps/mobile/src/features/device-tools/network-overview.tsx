import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Card, Row, Text, useTheme } from '../../ui/index.ts';
import { getLinkStyle, LINK_STYLES } from './link-style.ts';
import { LinkPath, NodeMarker } from './map-symbols.tsx';
import type { TreeNode } from './network-tree.ts';

const OUTER_RADIUS = 150;
const VIEW_BOX = '-160 -160 320 320';
const ROLES = ['coordinator', 'router', 'end-device'] as const;
const RATINGS = ['good', 'fair', 'weak'] as const;

/** The number of hops from the gateway. A node with no known parent starts on the first ring. */
function getRingIndex({ parent, role }: TreeNode): number {
  if (parent) return getRingIndex(parent) + 1;
  return role === 'coordinator' ? 0 : 1;
}

function RadialTree({ nodes }: { nodes: TreeNode[] }) {
  const { colors } = useTheme();
  const leafCount = nodes.filter((node) => !node.hasChildren).length;
  const ringCount = Math.max(1, ...nodes.map(getRingIndex));
  // The square root widens the inner rings, where the gateway's many children crowd.
  const getRadius = (ringIndex: number) => OUTER_RADIUS * Math.sqrt(ringIndex / ringCount);

  function getPoint(node: TreeNode) {
    const angle = (2 * Math.PI * node.leafIndex) / leafCount;
    const radius = getRadius(getRingIndex(node));
    return { x: radius * Math.sin(angle), y: -radius * Math.cos(angle) };
  }

  function renderLink(node: TreeNode) {
    if (!node.parent) return null;
    const [start, end] = [getPoint(node.parent), getPoint(node)];
    const path = `M${start.x} ${start.y}L${end.x} ${end.y}`;
    return <LinkPath key={node.unitAddress} path={path} {...getLinkStyle(node)} />;
  }

  return (
    <Svg viewBox={VIEW_BOX} width="100%" height="100%">
      {Array.from({ length: ringCount }, (_, index) => (
        <Circle key={index} r={getRadius(index + 1)} fill="none" stroke={colors.hairline} />
      ))}
      {nodes.map(renderLink)}
      {nodes.map((node) => (
        <NodeMarker
          key={node.unitAddress}
          role={node.role}
          responded={node.responded}
          {...getPoint(node)}
        />
      ))}
    </Svg>
  );
}

function LegendEntry({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Row gap="xs">
      <Svg width={16} height={16}>
        {children}
      </Svg>
      <Text variant="caption" color="secondary">
        {label}
      </Text>
    </Row>
  );
}

/** The whole network at a glance. The tree under it gives the names and figures. */
export function NetworkOverview({ nodes }: { nodes: TreeNode[] }) {
  const { t } = useTranslation();
  return (
    <Card>
      <View accessible role="img" aria-label={t('deviceTools.map.drawing')} style={styles.drawing}>
        <RadialTree nodes={nodes} />
      </View>
      <Row aria-hidden wrap justify="center" gap="lg">
        {ROLES.map((role) => (
          <LegendEntry key={role} label={t(`deviceTools.map.roles.${role}`)}>
            <NodeMarker role={role} x={8} y={8} />
          </LegendEntry>
        ))}
      </Row>
      <Row aria-hidden wrap justify="center" gap="lg">
        {RATINGS.map((rating) => (
          <LegendEntry key={rating} label={t(`devices.linkRatings.${rating}`)}>
            <LinkPath path="M0 8h16" {...LINK_STYLES[rating]} />
          </LegendEntry>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  drawing: { alignSelf: 'center', width: '100%', maxWidth: 400, aspectRatio: 1 },
});
