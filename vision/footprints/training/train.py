"""Trains one network on prepared shards and exports it. `npm run train` runs this script."""

import argparse
import time
from pathlib import Path

import torch

from classifier_task import ClassifierTask
from export import export_network
from locator_task import LocatorTask
from muon import update_kernel

KERNEL_LEARNING_RATE = 0.02
ADAM_LEARNING_RATE = 0.004
WARMUP_STEP_COUNT = 50
DECAY_FRACTION = 0.7
CHECKPOINT_INTERVAL = 250


def calculate_rate_scale(step: int, step_count: int) -> float:
    """Linear warmup, a plateau, then linear decay to zero."""
    return min((step + 1) / WARMUP_STEP_COUNT, 1, (1 - step / step_count) / DECAY_FRACTION)


def train_network(
    task: ClassifierTask | LocatorTask, step_count: int, checkpoint_path: Path
) -> None:
    network = task.network
    kernels = [
        module.weight
        for module in network.modules()
        if isinstance(module, torch.nn.Conv2d) and module.bias is None
    ]
    momenta = [torch.zeros_like(kernel) for kernel in kernels]
    other_parameters = [
        parameter for parameter in network.parameters() if parameter not in set(kernels)
    ]
    adam = torch.optim.AdamW(other_parameters, weight_decay=0.01, fused=True)
    first_step = 0
    if checkpoint_path.exists():
        checkpoint = torch.load(checkpoint_path)
        network.load_state_dict(checkpoint["network"])
        adam.load_state_dict(checkpoint["adam"])
        torch.set_rng_state(checkpoint["random_state"])
        momenta, first_step = checkpoint["momenta"], checkpoint["step"]
        print(f"resumed at step {first_step}", flush=True)

    losses, start_time = [], time.monotonic()
    for step in range(first_step, step_count):
        loss = task.calculate_loss(step)
        network.zero_grad()
        loss.backward()
        rate_scale = calculate_rate_scale(step, step_count)
        for kernel, momentum in zip(kernels, momenta, strict=True):
            update_kernel(kernel, momentum, KERNEL_LEARNING_RATE * rate_scale)
        adam.param_groups[0]["lr"] = ADAM_LEARNING_RATE * rate_scale
        adam.step()
        losses.append(loss.item())
        if len(losses) == CHECKPOINT_INTERVAL or step + 1 == step_count:
            checkpoint = {
                "network": network.state_dict(),
                "adam": adam.state_dict(),
                "random_state": torch.get_rng_state(),
                "momenta": momenta,
                "step": step + 1,
            }
            torch.save(checkpoint, checkpoint_path.with_suffix(".partial"))
            checkpoint_path.with_suffix(".partial").replace(checkpoint_path)
            mean_loss, elapsed_seconds = sum(losses) / len(losses), time.monotonic() - start_time
            print(
                f"step {step + 1} of {step_count}, loss {mean_loss:.3f}, {elapsed_seconds:.0f} s",
                flush=True,
            )
            losses.clear()


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("task", choices=["classifier", "locator"])
    parser.add_argument("--dataset", type=Path, required=True)
    parser.add_argument("--checkpoint", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--held-out-folds", type=int, nargs="+", required=True)
    parser.add_argument("--steps", type=int, required=True)
    parser.add_argument("--seed", type=int, required=True)
    arguments = parser.parse_args()

    torch.set_num_threads(1)
    torch.set_flush_denormal(True)
    torch.manual_seed(arguments.seed)
    task_type = ClassifierTask if arguments.task == "classifier" else LocatorTask
    task = task_type(arguments.dataset, arguments.held_out_folds)
    train_network(task, arguments.steps, arguments.checkpoint)
    export_network(task.served_network, task.output_names, task.has_variable_size, arguments.output)


if __name__ == "__main__":
    main()
