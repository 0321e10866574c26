"""Muon for convolution kernels and AdamW for the other parameters.

torch.optim.Muon accepts only matrices and computes in bfloat16, which most CPUs emulate slowly.
"""

from typing import Any

import torch
from torch import Tensor, nn

ADAM_RATE_RATIO = 0.25
MOMENTUM = 0.9
NEWTON_SCHULZ_COEFFICIENTS = (3.4445, -4.7750, 2.0315)
NEWTON_SCHULZ_STEP_COUNT = 4


def orthogonalize_matrix(matrix: Tensor) -> Tensor:
    """Moves every singular value close to 1."""
    if matrix.shape[0] > matrix.shape[1]:
        return orthogonalize_matrix(matrix.T).T
    linear, cubic, quintic = NEWTON_SCHULZ_COEFFICIENTS
    matrix = matrix / (matrix.norm() + 1e-7)
    for _ in range(NEWTON_SCHULZ_STEP_COUNT):
        gram = matrix @ matrix.T
        matrix = linear * matrix + (cubic * gram + quintic * gram @ gram) @ matrix
    return matrix


class MuonOptimizer:
    def __init__(self, network: nn.Module) -> None:
        self.kernels = [
            module.weight
            for module in network.modules()
            if isinstance(module, nn.Conv2d) and module.bias is None
        ]
        self.momenta = [torch.zeros_like(kernel) for kernel in self.kernels]
        other_parameters = [
            parameter for parameter in network.parameters() if parameter not in set(self.kernels)
        ]
        self.adam = torch.optim.AdamW(other_parameters, weight_decay=0.01, fused=True)

    @torch.no_grad()
    def update_parameters(self, learning_rate: float) -> None:
        for kernel, momentum in zip(self.kernels, self.momenta, strict=True):
            assert kernel.grad is not None
            momentum.mul_(MOMENTUM).add_(kernel.grad)
            direction = orthogonalize_matrix((kernel.grad + MOMENTUM * momentum).flatten(1))
            # Batch normalization follows each kernel, so a fixed norm replaces weight decay.
            kernel.mul_(len(kernel) ** 0.5 / kernel.norm())
            kernel.sub_(direction.reshape(kernel.shape), alpha=learning_rate)
        self.adam.param_groups[0]["lr"] = learning_rate * ADAM_RATE_RATIO
        self.adam.step()

    def get_state(self) -> dict[str, Any]:
        return {"momenta": self.momenta, "adam": self.adam.state_dict()}

    def restore_state(self, state: dict[str, Any]) -> None:
        self.momenta = state["momenta"]
        self.adam.load_state_dict(state["adam"])
