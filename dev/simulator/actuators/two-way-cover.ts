import type { CancelTimer } from '@home-energy/core/clock';
import { getTargetPosition } from '@home-energy/core/rules/devices';
import type { Actuator, ActuatorContext } from './actuator.ts';
import { createCoverMotor } from './cover-motor.ts';

/** An IO or ZigBee cover, which reports its position. An obstacle stops it halfway. */
export function createTwoWayCover(context: ActuatorContext): Actuator {
  const { clock, initialState, faults, onChange } = context;
  const motor = createCoverMotor(clock, initialState.position ?? 100, onChange);
  let cancelCollision: CancelTimer | undefined;

  return {
    getState: motor.getState,
    setState: ({ position }) => motor.stop(position ?? undefined),
    executeCommand(command, { reportRefusal }) {
      cancelCollision?.();
      const targetPosition = getTargetPosition(command);
      if (targetPosition === undefined) return motor.stop();

      const durationMs = motor.moveTo(targetPosition);
      if (faults.refusal === 'obstacle' && durationMs > 0) {
        cancelCollision = clock.setTimer(durationMs / 2, () => {
          motor.stop();
          reportRefusal('obstacle');
        });
      }
    },
  };
}
