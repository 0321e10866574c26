"""Muon for convolution kernels. torch.optim.Muon takes only matrices and needs fast bfloat16."""

import torch
from torch import Tensor, nn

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


@torch.no_grad()
def update_kernel(kernel: nn.Parameter, momentum: Tensor, learning_rate: float) -> None:
    """Batch normalization follows each kernel, so a fixed norm replaces weight decay."""
    assert kernel.grad is not None
    momentum.mul_(MOMENTUM).add_(kernel.grad)
    direction = orthogonalize_matrix((kernel.grad + MOMENTUM * momentum).flatten(1))
    kernel.mul_(len(kernel) ** 0.5 / kernel.norm())
    kernel.sub_(direction.reshape(kernel.shape), alpha=learning_rate)
