"""Reads the shards that dataset/shards.ts writes."""

import json
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from numpy.typing import NDArray
from torch import Tensor

CROP_SIZE = 96
PLANE_COUNT = 4


@dataclass(frozen=True)
class Samples:
    planes: list[NDArray[np.uint8]]
    """Memory-mapped red, green, blue and pad mask planes."""
    class_masks: Tensor
    """Samples by classes: true for each correct class."""
    footprints: Tensor
    """Center x, center y and side, in fractions of CROP_SIZE. Zeros for no footprint."""

    @property
    def has_footprint(self) -> Tensor:
        return self.footprints[:, 2] > 0

    def read_planes(self, indexes: Tensor) -> Tensor:
        return torch.from_numpy(np.stack([self.planes[index] for index in indexes.tolist()]))


def load_class_names(directory: Path) -> list[str]:
    class_names: list[str] = json.loads((directory / "classes.json").read_text())
    return class_names


def load_samples(directory: Path, prefix: str, held_out_folds: list[int]) -> Samples:
    class_names = load_class_names(directory)
    planes, class_masks, footprints = [], [], []
    for annotation_path in sorted(directory.glob(f"{prefix}-*.json")):
        shard = np.asarray(np.memmap(annotation_path.with_suffix(".bin"), np.uint8, mode="r"))
        records = shard.reshape(-1, PLANE_COUNT, CROP_SIZE, CROP_SIZE)
        annotations = json.loads(annotation_path.read_text())
        for record, annotation in zip(records, annotations, strict=True):
            if annotation["fold"] not in held_out_folds:
                planes.append(record)
                class_masks.append([name in annotation["classNames"] for name in class_names])
                footprints.append(annotation["footprint"] or [0.0, 0.0, 0.0])
    if not planes:
        raise ValueError(f"directory must contain {prefix} shards, received {directory}")
    return Samples(planes, torch.tensor(class_masks), torch.tensor(footprints))


def sample_indexes(weights: Tensor, count: int) -> Tensor:
    return torch.multinomial(weights.float(), count, replacement=True)
