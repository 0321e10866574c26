"""Trains one network on prepared shards and exports it. `npm run train` runs this script."""

import argparse
import time
from dataclasses import dataclass
from pathlib import Path

import torch
from torch.multiprocessing.spawn import start_processes

from classifier_task import FINE_TUNING, PRETRAINING, ClassifierTask
from export import export_network
from locator_task import LocatorTask
from optimizer import MuonOptimizer
from weight_averaging import AVERAGING_INTERVAL, WeightAverager

WARMUP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
CHECKPOINT_INTERVAL = 250


@dataclass(frozen=True)
class TrainingRun:
    task: ClassifierTask | LocatorTask
    averager: WeightAverager
    step_count: int
    seed: int
    output_path: Path


def calculate_rate_scale(step: int, step_count: int) -> float:
    """Linear warmup, a plateau, then linear decay to zero."""
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)


def run_worker(worker_index: int, run: TrainingRun) -> None:
    """Worker 0 reports progress, writes the checkpoints and exports the network."""
    task, network = run.task, run.task.served_network
    optimizer = MuonOptimizer(network)
    checkpoint_path = run.output_path.with_suffix(".pt")
    first_step = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        network.load_state_dict(checkpoint["network"])
        optimizer.restore_state(checkpoint["optimizer"])
        first_step = checkpoint["step"]

    losses, start_time = [], time.monotonic()
    for step in range(first_step, run.step_count):
        torch.default_generator.manual_seed(hash((run.seed, worker_index, step)))
        loss = task.calculate_loss(step)
        network.zero_grad()
        loss.backward()
        optimizer.update_parameters(task.learning_rate * calculate_rate_scale(step, run.step_count))
        losses.append(loss.item())

        next_step = step + 1
        is_finished = next_step == run.step_count
        if is_finished or next_step % AVERAGING_INTERVAL == 0:
            run.averager.average_weights(worker_index)
        if worker_index == 0 and (is_finished or next_step % CHECKPOINT_INTERVAL == 0):
            state = {"network": network.state_dict(), "optimizer": optimizer.get_state()}
            torch.save({**state, "step": next_step}, checkpoint_path.with_suffix(".partial"))
            checkpoint_path.with_suffix(".partial").replace(checkpoint_path)
            mean_loss, seconds = sum(losses) / len(losses), time.monotonic() - start_time
            print(
                f"step {next_step} of {run.step_count}, loss {mean_loss:.3f}, {seconds:.0f} s",
                flush=True,
            )
            losses.clear()
    if worker_index == 0:
        export_network(network, task.output_name, task.has_variable_size, run.output_path)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task", choices=["locator", "pretraining", "fine-tuning"])
    parser.add_argument("--dataset", type=Path, required=True)
    parser.add_argument(
        "--output", type=Path, required=True, help="ONNX file; its checkpoint is .pt"
    )
    parser.add_argument("--initial-checkpoint", type=Path)
    parser.add_argument("--held-out-folds", type=int, nargs="*", default=[])
    parser.add_argument("--workers", type=int, default=1)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, required=True)
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    task: ClassifierTask | LocatorTask
    if arguments.task == "locator":
        task = LocatorTask(arguments.dataset, arguments.held_out_folds)
    else:
        stage = PRETRAINING if arguments.task == "pretraining" else FINE_TUNING
        task = ClassifierTask(arguments.dataset, arguments.held_out_folds, stage)
    if arguments.initial_checkpoint:
        weights = torch.load(arguments.initial_checkpoint)["network"]
        task.served_network.load_state_dict(weights, strict=False)
    averager = WeightAverager(task.network, arguments.workers)
    run = TrainingRun(task, averager, arguments.steps, arguments.seed, arguments.output)
    start_processes(run_worker, (run,), arguments.workers, start_method="fork")


if __name__ == "__main__":
    main()
