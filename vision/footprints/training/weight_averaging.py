"""Averages weights across single-threaded processes. Threads stall under CPU contention."""

import multiprocessing

import torch
from torch import nn

AVERAGING_INTERVAL = 25


class WeightAverager:
    """Create it before forking the workers."""

    def __init__(self, network: nn.Module, worker_count: int) -> None:
        self.barrier = multiprocessing.get_context("fork").Barrier(worker_count)
        self.parameters = list(network.parameters())
        self.shared_values = [
            torch.empty(worker_count, *parameter.shape).share_memory_()
            for parameter in self.parameters
        ]

    @torch.no_grad()
    def average_weights(self, worker_index: int) -> None:
        for parameter, values in zip(self.parameters, self.shared_values, strict=True):
            values[worker_index] = parameter
        self.barrier.wait()
        for parameter, values in zip(self.parameters, self.shared_values, strict=True):
            parameter.copy_(values.mean(0))
        self.barrier.wait()
