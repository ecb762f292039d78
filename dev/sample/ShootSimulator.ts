import {millisecondsInMinute} from 'date-fns/constants';
import {INITIAL_CAMERA_LOG_STATE} from '../../domain/logState';
import type {LogState} from '../../domain/logState';
import type {
  BaseRow,
  Camera,
  Project,
  Roll,
  ShootDay,
  Slate,
  Take,
  TakeSettings,
} from '../../domain/rows';
import {getNextSetupSuffix} from '../../domain/slate';
import {parseShootDate} from '../../domain/shootDate';
import {buildLogState, buildRoll} from '../testing/builders';
import {generateSetupSettings, generateTakeMarks} from './generateSettings';
import {getItem} from './random';
import type {Random} from './random';
import type {SampleLibrary} from './sampleLibrary';

const CLIPS_PER_ROLL = 40;

export interface Production {
  project: Project;
  cameras: Camera[];
  library: SampleLibrary;
  createBaseRow: () => BaseRow;
}

interface LoadedRoll {
  roll: Roll;
  clipCount: number;
  lastSettings: TakeSettings;
}

/** Logs takes as a crew would: by scene and setup, onto rolls that fill up. */
export class ShootSimulator {
  readonly rolls: Roll[] = [];
  readonly takes: Take[] = [];
  slate: Slate;
  private readonly loadedRolls = new Map<string, LoadedRoll>();
  private readonly rollCounts = new Map<string, number>();
  private sceneCount = 0;
  private setupCount = 0;
  private clock = 0;

  constructor(
    private readonly production: Production,
    private readonly random: Random,
  ) {
    this.slate = this.createNextSlate(null);
  }

  /** Closes the loaded rolls, then logs exactly `takeCount` takes on `day`. */
  shootDay(day: ShootDay, takeCount: number): void {
    const {cameras, library} = this.production;
    const finalTakeCount = this.takes.length + takeCount;
    this.clock = parseShootDate(day.date).setHours(0);
    cameras.forEach(camera => this.closeRoll(camera));
    while (this.takes.length < finalTakeCount) {
      const setups = cameras
        .filter((_, index) => index === 0 || this.random.getBoolean(0.6))
        .map(camera => ({
          camera,
          settings: generateSetupSettings(this.random, library),
        }));
      const takes = Array.from(
        {length: this.random.getInteger(1, 6)},
        (_, index) => ({
          takeNumber: index + 1,
          marks: generateTakeMarks(this.random),
        }),
      ).flatMap(take => setups.map(setup => ({...take, ...setup})));
      takes
        .slice(0, finalTakeCount - this.takes.length)
        .forEach(({camera, takeNumber, settings, marks}) =>
          this.logTake(day, camera, takeNumber, {...settings, ...marks}),
        );
      this.slate = this.createNextSlate(
        this.random.getBoolean(0.25) ? null : this.slate,
      );
    }
  }

  logTake(
    day: ShootDay,
    camera: Camera,
    takeNumber: number,
    settings: TakeSettings,
  ): void {
    if (this.loadedRolls.get(camera.id)?.clipCount === CLIPS_PER_ROLL) {
      this.closeRoll(camera);
    }
    const loadedRoll = this.loadedRolls.get(camera.id) ?? this.loadRoll(camera);
    const baseRow = this.production.createBaseRow();
    loadedRoll.clipCount += 1;
    loadedRoll.lastSettings = settings;
    // Kept under the present, so that a take logged now sorts last.
    this.clock += Math.min(
      millisecondsInMinute,
      Math.floor((baseRow.updatedAt - this.clock) / 200),
    );
    this.takes.push({
      ...baseRow,
      ...this.slate,
      ...settings,
      dayId: day.id,
      cameraId: camera.id,
      rollId: loadedRoll.roll.id,
      takeNumber,
      clipNumber: loadedRoll.clipCount,
      authorId: baseRow.ownerId,
      createdAt: this.clock,
    });
  }

  closeRoll(camera: Camera): void {
    const loadedRoll = this.loadedRolls.get(camera.id);
    if (loadedRoll) {
      loadedRoll.roll.status = 'closed';
      this.loadedRolls.delete(camera.id);
    }
  }

  /** The position after the last take, with an open roll in every camera. */
  buildLogState(day: ShootDay): LogState {
    const {cameras} = this.production;
    const {slateNumber, ...slate} = this.slate;
    return buildLogState({
      ...slate,
      nextUkSlate: slateNumber,
      currentDayId: day.id,
      currentCameraId: getItem(cameras, 0).id,
      cameras: Object.fromEntries(
        cameras.map(camera => {
          const {roll, lastSettings} =
            this.loadedRolls.get(camera.id) ?? this.loadRoll(camera);
          const draft = {...lastSettings, circled: false, flags: [], notes: ''};
          return [
            camera.id,
            {...INITIAL_CAMERA_LOG_STATE, currentRollId: roll.id, draft},
          ];
        }),
      ),
    });
  }

  private loadRoll(camera: Camera): LoadedRoll {
    const rollNumber = (this.rollCounts.get(camera.id) ?? 0) + 1;
    const roll = buildRoll({
      ...this.production.createBaseRow(),
      cameraId: camera.id,
      code: camera.letter + String(rollNumber).padStart(3, '0'),
      media: 'Codex 2 TB',
      cameraModel: camera.model,
      cameraSerial: camera.serial,
      crewMemberIds: this.production.library.crew.map(({id}) => id),
      createdAt: this.clock,
    });
    const loadedRoll = {
      roll,
      clipCount: 0,
      lastSettings: INITIAL_CAMERA_LOG_STATE.draft,
    };
    this.rolls.push(roll);
    this.rollCounts.set(camera.id, rollNumber);
    this.loadedRolls.set(camera.id, loadedRoll);
    return loadedRoll;
  }

  /** The setup after `previousSlate`, or the first of a new scene for `null`. */
  private createNextSlate(previousSlate: Slate | null): Slate {
    const {slatingStyle, episodic} = this.production.project;
    this.sceneCount += previousSlate ? 0 : 1;
    this.setupCount += 1;
    const isUs = slatingStyle === 'US';
    return {
      episode: episodic ? String(101 + Math.floor(this.sceneCount / 50)) : null,
      // Scenes below 25 are left to the sample project's fixed takes.
      scene: String(24 + this.sceneCount),
      setupSuffix:
        isUs && previousSlate
          ? getNextSetupSuffix(previousSlate.setupSuffix)
          : null,
      slateNumber: isUs ? null : this.setupCount,
    };
  }
}
